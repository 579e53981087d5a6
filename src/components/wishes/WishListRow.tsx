import type { ReactElement } from 'react';

import { useIsDeliveryDelayed } from '@/hooks/useIsDeliveryDelayed';
import { useWishList } from '@/hooks/useWishList';
import { formatCount } from '@/lib/domain/text';
import type { WishList } from '@/lib/domain/types';
import { useAppNavigation } from '@/navigation/routes';
import { IconCircle } from '@/ui/IconCircle';
import { Row } from '@/ui/Row';

function describeWishList(wishList: WishList | undefined, isDelayed: boolean): string {
  if (isDelayed) return 'Waiting for connection';
  if (wishList?.delivery.status === 'refused') return 'Couldn’t be sent. Tap to see why.';
  if (!wishList?.items.length) return 'Give your Secret Santa some ideas';
  return formatCount(wishList.items.length, 'wish', 'wishes');
}

interface WishListRowProps {
  groupId: string;
  participantId: string;
}

/** The entry to the wish list on its owner's own phone. */
export function WishListRow({ groupId, participantId }: WishListRowProps): ReactElement {
  const navigation = useAppNavigation();
  const { data: wishList } = useWishList(groupId, participantId);
  const isDelayed = useIsDeliveryDelayed(wishList?.delivery);
  return (
    <Row
      title="My wish list"
      subtitle={describeWishList(wishList, isDelayed)}
      subtitleColor={wishList?.delivery.status === 'refused' ? 'danger' : 'textMuted'}
      leading={<IconCircle icon="gift-outline" />}
      onPress={() => navigation.navigate('WishList', { groupId, participantId })}
    />
  );
}
