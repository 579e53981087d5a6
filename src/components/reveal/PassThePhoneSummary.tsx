import type { ReactNode } from 'react';
import { View } from 'react-native';

import { formatDate } from '@/lib/domain/dates';
import type { Group } from '@/lib/domain/types';
import { ProgressBar } from '@/ui/ProgressBar';
import { Text } from '@/ui/Text';

import { Gift } from './Gift';
import { FLOAT_ANIMATION } from './loopAnimation';
import { Motion } from './Motion';
import { Scenery } from './Scenery';

export function SeenProgress({
  seenCount,
  totalCount,
}: {
  seenCount: number;
  totalCount: number;
}): ReactNode {
  return (
    <View className="gap-3">
      <View className="gap-1">
        <Text role="heading" variant="heading">
          Whose turn is it?
        </Text>
        <Text color="textMuted">
          Tap your own name. {seenCount} of {totalCount} {seenCount === 1 ? 'has' : 'have'} looked.
        </Text>
      </View>
      <ProgressBar label="People who have looked" value={seenCount} max={totalCount} />
    </View>
  );
}

export function EveryoneHasSeen({ group }: { group: Group }): ReactNode {
  return (
    <View className="gap-4">
      <View className="h-36 items-center justify-center overflow-hidden rounded-sheet border border-border">
        <Scenery styleId={group.revealStyle} variant="screen" />
        <Motion animation={FLOAT_ANIMATION}>
          <Gift styleId={group.revealStyle} size={104} />
        </Motion>
      </View>
      <View aria-live="polite" className="gap-1">
        <Text role="heading" variant="heading" className="text-center">
          Everyone has seen their match
        </Text>
        <Text color="textMuted" className="text-center">
          Gifts change hands on {formatDate(group.exchangeDate)}. Forgot who you got? Tap your name
          to look again.
        </Text>
      </View>
    </View>
  );
}
