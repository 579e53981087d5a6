import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Gift } from '@/components/reveal/Gift';
import { Scenery } from '@/components/reveal/Scenery';
import { countDaysUntil, formatCountdown, formatDate } from '@/lib/domain/dates';
import type { Group } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { AvatarStack } from '@/ui/AvatarStack';
import { Card, CARD_CLASS_NAME, useCardShadow } from '@/ui/Card';
import { Chip } from '@/ui/Chip';
import { PressableScale } from '@/ui/PressableScale';
import { Skeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { useIsCompact } from '@/ui/useIsCompact';

import { getGroupBadge } from './groupBadge';

interface GroupCardProps {
  group: Group;
  now: Date;
}

export const GroupCard = memo(function GroupCard({ group, now }: GroupCardProps): ReactElement {
  const navigation = useAppNavigation();
  const isCompact = useIsCompact();
  const shadow = useCardShadow();
  const badge = getGroupBadge(group);
  const countdown = formatCountdown(group.exchangeDate, now);
  const date = formatDate(group.exchangeDate);
  const dateLine = countDaysUntil(group.exchangeDate, now) > 1 ? `until ${date}` : date;
  return (
    <PressableScale
      aria-label={`${group.name}, ${countdown} ${dateLine}, ${badge.label}`}
      className={CARD_CLASS_NAME}
      style={shadow}
      onPress={() => navigation.navigate('Group', { groupId: group.id })}
    >
      <View className="min-h-[92px] flex-row items-center py-2 pl-4 pr-3">
        <Scenery styleId={group.revealStyle} variant="banner" />
        <View className="flex-1">
          <Text variant="heading" color="white">
            {countdown}
          </Text>
          <Text variant="secondary" color="white" className="max-w-[130px]">
            {dateLine}
          </Text>
        </View>
        <View className="rotate-6">
          <Gift styleId={group.revealStyle} size={76} />
        </View>
      </View>
      <View className="flex-row items-center gap-3 px-4 pb-3.5 pt-3">
        <View className="flex-1 items-start gap-2">
          <Text variant="button" numberOfLines={2} className="max-w-full">
            {group.name}
          </Text>
          <Chip {...badge} />
        </View>
        {!isCompact && <AvatarStack people={group.participants} />}
      </View>
    </PressableScale>
  );
});

export function GroupCardSkeleton(): ReactElement {
  return (
    <Skeleton>
      <View className="gap-3">
        {['w-36', 'w-28'].map((widthClassName) => (
          <Card key={widthClassName}>
            <View className="h-[92px] bg-surfaceMuted" />
            <View className="gap-3 p-4">
              <View className={`h-4 rounded-pill bg-surfaceMuted ${widthClassName}`} />
              <View className="h-6 w-32 rounded-pill bg-surfaceMuted" />
            </View>
          </Card>
        ))}
      </View>
    </Skeleton>
  );
}
