import { useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { useCallback, useEffect, useEffectEvent, useState } from 'react';
import { AppState } from 'react-native';

import type { Group, Match } from '@/lib/domain/types';
import { playSuccessHaptic } from '@/ui/haptics';
import { showToast } from '@/ui/toast';

import { queryKeys } from './queryKeys';
import { useRepositories, useServices } from './useServices';

export type OpenMethod = 'hold' | 'accessibilityAction';

interface Reveal {
  /** Null unless the gift is open, so that no view can contain the match at another time. */
  shownMatch: Match | null;
  openMethod: OpenMethod | null;
  /** How many times the card was hidden after being shown. */
  hideCount: number;
  isLoading: boolean;
  /** Set if the match could not be loaded. */
  error: Error | null;
  /** Its identity is stable. */
  open(method: OpenMethod): void;
  hide(): void;
  retry(): void;
}

const INITIAL_VISIBILITY: Pick<Reveal, 'openMethod' | 'hideCount'> = {
  openMethod: null,
  hideCount: 0,
};

/** Loads the match of `giverId` and decides when it may be on screen. */
export function useReveal(group: Group, giverId: string): Reveal {
  const navigation = useNavigation();
  const { groups } = useRepositories();
  const { screenPrivacy } = useServices();
  const [{ openMethod, hideCount }, setVisibility] = useState(INITIAL_VISIBILITY);
  const {
    data: match,
    error,
    refetch,
  } = useQuery({
    queryKey: queryKeys.match(group.id, giverId, group.drawId),
    queryFn: () => groups.getMatch(group.id, giverId),
  });
  const shownMatch = (openMethod && match) ?? null;
  const shownDrawId = shownMatch?.drawId;

  const open = useCallback((method: OpenMethod) => {
    setVisibility((current) => ({ ...current, openMethod: method }));
  }, []);
  const hide = useCallback(() => {
    setVisibility((current) =>
      current.openMethod ? { openMethod: null, hideCount: current.hideCount + 1 } : current,
    );
  }, []);

  useEffect(() => screenPrivacy.protectScreen(), [screenPrivacy]);

  // "Seen" is stored as the card appears, so that no way of leaving, not even a crash, skips it.
  const markSeen = useEffectEvent((drawId: string) => {
    groups.markSeen(group.id, giverId, drawId).catch(() => {
      showToast({ message: 'Your name couldn’t be ticked as seen.', isError: true });
    });
  });

  useEffect(() => {
    if (shownDrawId === undefined) return;
    playSuccessHaptic();
    markSeen(shownDrawId);
  }, [shownDrawId]);

  // Subscribed from mount, so that an event between `open` and the next render is not missed.
  useEffect(() => {
    // iOS reports `inactive` before it takes the app switcher's snapshot.
    const appStateSubscription = AppState.addEventListener('change', (state) => {
      if (state !== 'active') hide();
    });
    const removeBlurListener = navigation.addListener('blur', hide);
    return () => {
      appStateSubscription.remove();
      removeBlurListener();
    };
  }, [navigation, hide]);

  return {
    shownMatch,
    openMethod,
    hideCount,
    isLoading: match === undefined,
    error: match ? null : error,
    open,
    hide,
    retry: () => void refetch(),
  };
}
