import { type PropsWithChildren, type ReactElement, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withRepeat,
  withTiming,
} from 'react-native-reanimated';

import { RowGroup } from './Card';

const PULSE_DURATION_MS = 800;
const NAME_WIDTH_CLASS_NAMES = ['w-28', 'w-20', 'w-36', 'w-24'];

/** Pulses placeholder shapes while their content loads. */
export function Skeleton({ children }: PropsWithChildren): ReactElement {
  const opacity = useSharedValue(1);
  useEffect(() => {
    opacity.set(withRepeat(withTiming(0.5, { duration: PULSE_DURATION_MS }), -1, true));
  }, [opacity]);
  const pulseStyle = useAnimatedStyle(() => ({ opacity: opacity.get() }));
  return (
    <Animated.View accessible role="progressbar" aria-label="Loading" style={pulseStyle}>
      {children}
    </Animated.View>
  );
}

export function RowsSkeleton(): ReactElement {
  return (
    <Skeleton>
      <RowGroup>
        {NAME_WIDTH_CLASS_NAMES.map((widthClassName) => (
          <View key={widthClassName} className="h-[60px] flex-row items-center gap-3 px-4">
            <View className="h-10 w-10 rounded-pill bg-surfaceMuted" />
            <View className={`h-3.5 rounded-pill bg-surfaceMuted ${widthClassName}`} />
          </View>
        ))}
      </RowGroup>
    </Skeleton>
  );
}
