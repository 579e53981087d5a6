import type { ReactElement } from 'react';
import { useWindowDimensions, View } from 'react-native';
import Animated from 'react-native-reanimated';

import { OfflineBanner } from '@/components/app/OfflineBanner';
import { DrawBanner } from '@/components/notifications/DrawBanner';
import { GiftIllustration } from '@/components/reveal/GiftIllustration';
import { useNow } from '@/hooks/useNow';
import { sortByExchangeDate } from '@/lib/domain/groupSummary';
import type { Group } from '@/lib/domain/types';
import { EmptyState } from '@/ui/EmptyState';
import { getRowEntering } from '@/ui/motion';
import { ScreenList, ScreenScroll } from '@/ui/Screen';

import { GroupCard } from './GroupCard';

const MAX_ILLUSTRATION_SIZE = 290;
const ILLUSTRATION_HEIGHT_RATIO = 0.33;

export function GroupList({ groups }: { groups: Group[] }): ReactElement {
  const now = useNow();
  const { height } = useWindowDimensions();

  if (groups.length === 0) {
    const size = Math.min(MAX_ILLUSTRATION_SIZE, height * ILLUSTRATION_HEIGHT_RATIO);
    return (
      <ScreenScroll>
        <EmptyState
          illustration={<GiftIllustration size={size} />}
          title="Who will you surprise?"
          message="Draw names on one phone or many. No accounts, no e-mail, no peeking."
        />
      </ScreenScroll>
    );
  }
  return (
    <ScreenList
      data={sortByExchangeDate(groups, now)}
      keyExtractor={(group) => group.id}
      initialNumToRender={4}
      contentContainerStyle={{ gap: 12, paddingTop: 0 }}
      ListHeaderComponent={
        <View className="gap-3">
          <DrawBanner groups={groups} />
          {groups.some((group) => group.mode === 'multi') && (
            <OfflineBanner message="Offline. Showing your saved groups." />
          )}
        </View>
      }
      renderItem={({ item, index }) => (
        <Animated.View entering={getRowEntering(index)}>
          <GroupCard group={item} now={now} />
        </Animated.View>
      )}
    />
  );
}
