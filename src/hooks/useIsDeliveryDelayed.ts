import { useEffect, useState } from 'react';

import type { DeliveryState } from '@/lib/domain/types';

import { useIsOnline } from './useIsOnline';

/** Every multi-mode edit is queued for the duration of its request. */
const EXPECTED_DELIVERY_MS = 2000;

/** Whether an edit is waiting for a connection, as opposed to being sent right now. */
export function useIsDeliveryDelayed(delivery: DeliveryState | undefined): boolean {
  const isOnline = useIsOnline();
  const isQueued = delivery?.status === 'queued';
  const [isOverdue, setIsOverdue] = useState(false);
  useEffect(() => {
    if (!isQueued) return undefined;
    const timer = setTimeout(() => setIsOverdue(true), EXPECTED_DELIVERY_MS);
    return () => {
      clearTimeout(timer);
      setIsOverdue(false);
    };
  }, [isQueued]);
  return isQueued && (isOverdue || !isOnline);
}
