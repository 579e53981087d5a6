import type { ReactElement, ReactNode } from 'react';
import { Pressable, type PressableProps, type StyleProp, View, type ViewStyle } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue, withSpring } from 'react-native-reanimated';

import { playTapHaptic } from './haptics';
import { PRESS_SCALE, PRESS_SPRING } from './motion';

interface PressableScaleProps extends Omit<PressableProps, 'children' | 'style' | 'onPress'> {
  onPress(): void;
  /** Classes of the touch target, for its size and position in the parent. */
  containerClassName?: string;
  /**
   * Stretches the surface to the target's height. The target needs a fixed or flexed width:
   * without one, Yoga grows the surface to the height of the whole screen.
   */
  shouldFillContainer?: boolean;
  /** Classes of the visible surface. */
  className?: string;
  style?: StyleProp<ViewStyle>;
  playHaptic?(): void;
  children: ReactNode;
}

/** A button surface that springs in while pressed. */
export function PressableScale({
  onPress,
  containerClassName,
  shouldFillContainer = false,
  className,
  style,
  playHaptic = playTapHaptic,
  children,
  ...props
}: PressableScaleProps): ReactElement {
  const scale = useSharedValue(1);
  const animatedStyle = useAnimatedStyle(() => ({
    transform: [{ scale: scale.get() }],
  }));
  const fillStyle = shouldFillContainer ? { flexGrow: 1 } : null;
  return (
    <Pressable
      role="button"
      className={containerClassName}
      onPressIn={() => scale.set(withSpring(PRESS_SCALE, PRESS_SPRING))}
      onPressOut={() => scale.set(withSpring(1, PRESS_SPRING))}
      onPress={() => {
        playHaptic();
        onPress();
      }}
      {...props}
    >
      <Animated.View style={[fillStyle, animatedStyle]}>
        <View className={className} style={[fillStyle, style]}>
          {children}
        </View>
      </Animated.View>
    </Pressable>
  );
}
