import { LinearGradient } from 'expo-linear-gradient';
import { memo, useDeferredValue, useMemo, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';
import Svg from 'react-native-svg';

import type { RevealStyleId } from '@/lib/domain/types';

import { REVEAL_STYLES } from './revealStyles';
import { Hill, LogFire, Mountains } from './scenery/GroundLayers';
import {
  createSceneLayout,
  type LayerProps,
  type SceneryLayer,
  type SceneryVariant,
} from './scenery/layers';
import { Baubles, Peppermints, StringLights } from './scenery/OrnamentLayers';
import { Dust, Particles } from './scenery/ParticleLayers';
import { Aurora, Moon, ShootingStar, Stripes } from './scenery/SkyLayers';
import { IsAnimatedContext, PlayStateContext } from './scenery/Sprite';

type LayerKind = SceneryLayer['kind'];

const LAYER_COMPONENTS: { [Kind in LayerKind]: (props: LayerProps<Kind>) => ReactNode } = {
  dust: Dust,
  particles: Particles,
  aurora: Aurora,
  stripes: Stripes,
  moon: Moon,
  shootingStar: ShootingStar,
  baubles: Baubles,
  stringLights: StringLights,
  peppermints: Peppermints,
  logFire: LogFire,
  mountains: Mountains,
  hill: Hill,
};

/** The lightest color starts low, so that white text above it keeps its contrast. */
const SCREEN_GRADIENT_LOCATIONS = [0, 0.78, 1] as const;

function Layer<Kind extends LayerKind>(props: LayerProps<Kind>): ReactNode {
  const LayerComponent: (props: LayerProps<Kind>) => ReactNode = LAYER_COMPONENTS[props.layer.kind];
  return <LayerComponent {...props} />;
}

interface SceneryProps {
  styleId: RevealStyleId;
  /** A `banner` keeps white text on its left and a gift on its right readable. */
  variant: SceneryVariant;
  /** Without animation, and with Reduce Motion, the scenery is a single `Svg`. */
  isAnimated?: boolean;
  /** Stops the animation where it is, while another screen covers it. */
  isPaused?: boolean;
}

/** Fills its parent with a reveal style's gradient and scenery. */
export const Scenery = memo(function Scenery({
  styleId,
  variant,
  isAnimated = false,
  isPaused = false,
}: SceneryProps): ReactNode {
  const style = REVEAL_STYLES[styleId];
  const isMoving = !useReducedMotion() && isAnimated;
  const [size, setSize] = useState({ width: 0, height: 0 });
  // The layers render in the background, so that they never delay a tap or a transition.
  const { width, height } = useDeferredValue(size);
  const playState = useDeferredValue(isPaused ? 'paused' : 'running');
  const layers = useMemo(() => {
    if (width === 0) return null;
    const layout = createSceneLayout(variant, width, height);
    return REVEAL_STYLES[styleId].scenery[variant].map((layer, index) => (
      <Layer key={`${styleId}${index}`} layer={layer} layout={layout} />
    ));
  }, [styleId, variant, width, height]);
  return (
    <View
      aria-hidden
      testID="scenery"
      style={styles.container}
      onLayout={({ nativeEvent }) => nativeEvent.layout.width > 0 && setSize(nativeEvent.layout)}
    >
      <LinearGradient
        colors={variant === 'screen' ? style.gradient : style.bannerGradient}
        locations={variant === 'screen' ? SCREEN_GRADIENT_LOCATIONS : undefined}
        style={StyleSheet.absoluteFill}
      />
      <IsAnimatedContext value={isMoving}>
        {isMoving || !layers ? (
          <PlayStateContext value={playState}>{layers}</PlayStateContext>
        ) : (
          <View>
            <Svg width={width} height={height}>
              {layers}
            </Svg>
          </View>
        )}
      </IsAnimatedContext>
    </View>
  );
});

const styles = StyleSheet.create({
  container: { position: 'absolute', inset: 0, overflow: 'hidden', pointerEvents: 'none' },
});
