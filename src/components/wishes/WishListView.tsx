import { type ReactElement, useEffect } from 'react';
import { View } from 'react-native';

import { ErrorState } from '@/components/app/ErrorState';
import { useNow } from '@/hooks/useNow';
import { useServices } from '@/hooks/useServices';
import { useWishList } from '@/hooks/useWishList';
import { formatShortDate, isWishListOpen } from '@/lib/domain/dates';
import { getMessageForCode } from '@/lib/domain/errors';
import type { Group, Participant, WishList } from '@/lib/domain/types';
import { toWishRows } from '@/lib/domain/wishRows';
import { useAppNavigation } from '@/navigation/routes';
import { Avatar } from '@/ui/Avatar';
import { Button } from '@/ui/Button';
import { RowGroup } from '@/ui/Card';
import { IconCircle } from '@/ui/IconCircle';
import { Footnote, Notice } from '@/ui/Notice';
import { Row } from '@/ui/Row';
import { Screen, ScreenHeader, ScreenScroll } from '@/ui/Screen';
import { RowsSkeleton } from '@/ui/Skeleton';
import { Text } from '@/ui/Text';
import { hideToast } from '@/ui/toast';

import { SaveStatus } from './SaveStatus';
import { WishEditor } from './WishEditor';

function ClosedWishList({ wishList }: { wishList: WishList }): ReactElement {
  const wishes = toWishRows(wishList);
  return (
    <>
      <SaveStatus delivery={wishList.delivery} />
      <Notice icon="lock-closed" message={getMessageForCode('wishlist_closed')} />
      {wishes.length > 0 && (
        <RowGroup>
          {wishes.map((wish, index) => (
            <Row key={index} title={wish} leading={<IconCircle icon="gift-outline" />} />
          ))}
        </RowGroup>
      )}
    </>
  );
}

interface WishListViewProps {
  group: Group;
  participant: Participant;
}

export function WishListView({ group, participant }: WishListViewProps): ReactElement {
  const navigation = useAppNavigation();
  const { screenPrivacy } = useServices();
  const isOpen = isWishListOpen(group.exchangeDate, useNow());
  const { data: wishList, error, refetch } = useWishList(group.id, participant.id);

  useEffect(() => screenPrivacy.protectScreen(), [screenPrivacy]);
  // "Undo" restores a row of this screen, so it must not outlive the screen.
  useEffect(() => navigation.addListener('beforeRemove', hideToast), [navigation]);

  function renderContent(): ReactElement {
    if (!wishList) {
      if (!error) return <RowsSkeleton />;
      return (
        <ErrorState title="Couldn’t open your wishes" error={error} onRetry={() => refetch()} />
      );
    }
    if (!isOpen) return <ClosedWishList wishList={wishList} />;
    return (
      <>
        <WishEditor groupId={group.id} participantId={participant.id} wishList={wishList} />
        <Footnote
          icon="bulb-outline"
          text={`Sizes, colors and favorite shops help most. You can change your wishes through ${formatShortDate(group.exchangeDate)}.`}
        />
      </>
    );
  }

  return (
    <Screen
      header={<ScreenHeader title="Wish list" />}
      footer={<Button label="Done" onPress={() => navigation.goBack()} />}
    >
      <ScreenScroll>
        <View className="flex-row items-center gap-4">
          <Avatar name={participant.name} photo={participant.photo} size={56} />
          <View className="flex-1">
            <Text role="heading" variant="heading">
              {participant.name}
            </Text>
            <Text variant="secondary" color="textMuted">
              Only your Secret Santa sees these.
            </Text>
          </View>
        </View>
        {renderContent()}
      </ScreenScroll>
    </Screen>
  );
}
