import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Avatar, type AvatarProps } from './Avatar';
import { Text } from './Text';

const MAX_SLOT_COUNT = 4;

interface AvatarStackProps {
  people: readonly (Pick<AvatarProps, 'name' | 'photo'> & { id: string })[];
}

/** Overlapping avatars on a card, ending in "+N" when `people` do not fit. Decorative. */
export function AvatarStack({ people }: AvatarStackProps): ReactElement {
  const visiblePeople =
    people.length > MAX_SLOT_COUNT ? people.slice(0, MAX_SLOT_COUNT - 1) : people;
  const hiddenCount = people.length - visiblePeople.length;
  return (
    <View aria-hidden className="flex-row pl-2">
      {visiblePeople.map(({ id, name, photo }) => (
        <View key={id} className="-ml-2 rounded-pill border-2 border-surface">
          <Avatar name={name} photo={photo} size={28} />
        </View>
      ))}
      {hiddenCount > 0 && (
        <View className="-ml-2 h-8 min-w-8 items-center justify-center rounded-pill border-2 border-surface bg-surfaceMuted px-1.5">
          <Text variant="chip" color="textMuted" allowFontScaling={false}>
            +{hiddenCount}
          </Text>
        </View>
      )}
    </View>
  );
}
