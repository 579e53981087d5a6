import { memo, type ReactNode } from 'react';
import { View } from 'react-native';

import type { Participant, RevealStyleId } from '@/lib/domain/types';
import { Avatar } from '@/ui/Avatar';
import { CARD_CLASS_NAME, useCardShadow } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { PressableScale } from '@/ui/PressableScale';
import { Text } from '@/ui/Text';

import { Gift } from './Gift';
import { REVEAL_STYLES } from './revealStyles';

const MAX_REGULAR_NAME_LENGTH = 16;

interface NameTileProps {
  columnCount: 1 | 2;
  participant: Participant;
  styleId: RevealStyleId;
  onPress(participant: Participant): void;
}

/** A participant in the grid, with a gift until they have seen their match. */
export const NameTile = memo(function NameTile({
  columnCount,
  participant,
  styleId,
  onPress,
}: NameTileProps): ReactNode {
  const { name, photo, seen } = participant;
  const shadow = useCardShadow();
  return (
    <PressableScale
      aria-label={`${name}, ${seen ? 'seen' : 'not seen yet'}`}
      onPress={() => onPress(participant)}
      containerClassName={columnCount === 2 ? 'w-1/2 p-1.5' : 'py-1.5'}
      shouldFillContainer
      className={`${CARD_CLASS_NAME} items-center justify-between gap-2 px-2.5 py-4`}
      style={shadow}
    >
      <View>
        <Avatar name={name} photo={photo} size={64} />
        {!seen && (
          <View
            className="absolute -bottom-1.5 -right-4 h-9 w-9 items-center justify-center rounded-pill border-2 border-surface"
            style={{ backgroundColor: REVEAL_STYLES[styleId].gradient[0] }}
          >
            <Gift styleId={styleId} size={24} />
          </View>
        )}
      </View>
      <Text
        variant={name.length > MAX_REGULAR_NAME_LENGTH ? 'secondaryStrong' : 'bodyStrong'}
        className="w-full text-center"
      >
        {name}
      </Text>
      <View className="max-w-full">
        {seen ? (
          <Chip label="Seen" icon="checkmark" tone="success" />
        ) : (
          <Chip label="Tap to open" tone="accent" />
        )}
      </View>
    </PressableScale>
  );
});
