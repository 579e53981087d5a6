import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedReaction,
  useAnimatedStyle,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';

import type { Participant } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { playSelectionHaptic } from '@/ui/haptics';
import { Text } from '@/ui/Text';

import { getProgress, getTagPose, TIMELINE } from './drawTimeline';

export const TAG_WIDTH = 72;

export interface SlotProps {
  index: number;
  slotCount: number;
  ringRadius: number;
  /** Rises from 0 to 1 once names are drawn. */
  completion: SharedValue<number>;
}

interface NameTagProps extends SlotProps {
  participant: Participant;
  elapsedMs: SharedValue<number>;
}

/** A participant's avatar and first name, which circle the gift and drop into it. */
export function NameTag({
  participant: { name, photo },
  index,
  slotCount,
  ringRadius,
  elapsedMs,
  completion,
}: NameTagProps): ReactElement {
  const style = useAnimatedStyle(() => {
    const { x, y, entry } = getTagPose(elapsedMs.get(), index, slotCount);
    const appearance = 1 - (1 - getProgress(elapsedMs.get(), TIMELINE.appear)) ** 3;
    const radius = ringRadius * (0.8 + 0.2 * appearance);
    return {
      opacity: entry === 1 ? 0 : appearance * Math.max(0, 1 - completion.get()),
      transform: [
        { translateX: x * radius },
        { translateY: y * radius },
        { rotate: `${entry * 50}deg` },
        { scale: appearance * (1 - 0.45 * entry) },
      ],
    };
  });
  useAnimatedReaction(
    () => getTagPose(elapsedMs.get(), index, slotCount).entry === 1,
    (isInBox, wasInBox) => {
      if (isInBox && wasInBox === false) scheduleOnRN(playSelectionHaptic);
    },
  );

  return (
    <Animated.View style={[styles.tag, style]}>
      <View className="rounded-pill border-2 border-white">
        <Avatar name={name} photo={photo} size={ringRadius * 0.36} />
      </View>
      <View className="-mt-1.5 max-w-full rounded-pill bg-white px-2 py-0.5">
        <Text variant="chip" color="ink" numberOfLines={1} allowFontScaling={false}>
          {name.split(' ')[0]}
        </Text>
      </View>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  tag: { position: 'absolute', width: TAG_WIDTH, alignItems: 'center' },
});
