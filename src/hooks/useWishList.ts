import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { AppState } from 'react-native';

import type { WishList } from '@/lib/domain/types';
import { toStoredWishes } from '@/lib/domain/wishRows';

import { queryKeys } from './queryKeys';
import { useAction } from './useAction';
import { useRepositories } from './useServices';

const SAVE_DEBOUNCE_MS = 400;

export function useWishList(groupId: string, participantId: string): UseQueryResult<WishList> {
  const { groups } = useRepositories();
  return useQuery({
    queryKey: queryKeys.wishList(groupId, participantId),
    queryFn: () => groups.getWishList(groupId, participantId),
  });
}

export interface WishAutosave {
  status: 'saved' | 'saving' | 'failed';
  retry(): void;
}

interface WishAutosaveOptions {
  groupId: string;
  participantId: string;
  texts: readonly string[];
  storedItems: readonly string[];
  /** Gets the stored items that did not come from `texts`: those of a newly claimed name. */
  onItemsMerged(items: string[]): void;
}

/** Saves `texts` after `SAVE_DEBOUNCE_MS`, and immediately when the screen or the app is left. */
export function useWishAutosave({
  groupId,
  participantId,
  texts,
  storedItems,
  onItemsMerged,
}: WishAutosaveOptions): WishAutosave {
  const { groups } = useRepositories();
  const wishes = toStoredWishes(texts);
  const revision = JSON.stringify(wishes);
  const requestedRevision = useRef<string | null>(revision);
  const knownItems = useRef(new Set(storedItems));
  const [result, setResult] = useState({ revision, isSaved: true });
  const saveWishList = useAction(groups.saveWishList);

  async function saveRevision(): Promise<void> {
    if (requestedRevision.current === revision) return;
    requestedRevision.current = revision;
    wishes.items.forEach((item) => knownItems.current.add(item));
    const isSaved = await saveWishList.run(groupId, participantId, wishes);
    if (!isSaved) requestedRevision.current = null;
    setResult({ revision, isSaved });
  }
  const saveLatest = useEffectEvent(() => void saveRevision());

  const reportMergedItems = useEffectEvent(onItemsMerged);
  useEffect(() => {
    const mergedItems = storedItems.filter((item) => !knownItems.current.has(item));
    mergedItems.forEach((item) => knownItems.current.add(item));
    if (mergedItems.length > 0) reportMergedItems(mergedItems);
  }, [storedItems]);

  useEffect(() => {
    const timer = setTimeout(saveLatest, SAVE_DEBOUNCE_MS);
    return () => clearTimeout(timer);
  }, [revision]);

  useEffect(() => {
    const subscription = AppState.addEventListener('change', () => saveLatest());
    return () => {
      subscription.remove();
      saveLatest();
    };
  }, []);

  const finishedStatus = result.isSaved ? 'saved' : 'failed';
  return {
    status: result.revision === revision ? finishedStatus : 'saving',
    retry: () => void saveRevision(),
  };
}
