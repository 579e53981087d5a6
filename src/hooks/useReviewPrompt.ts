import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';

import { isReviewDue, setLastReviewRequest } from '@/lib/device/reviewRequests';

import { useIsAppActive } from './useIsAppActive';
import { useServices } from './useServices';

/** Longer than a screen transition, so that the finished state is visible first. */
const PROMPT_DELAY_MS = 1500;

/**
 * Requests the system's rate prompt once `isFinished` is true and the calling screen has stayed
 * focused for `PROMPT_DELAY_MS`, at most once in 120 days. A reveal screen must not call it.
 */
export function useReviewPrompt(isFinished: boolean): void {
  const services = useServices();
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();

  useEffect(() => {
    if (!isFinished || !isFocused || !isAppActive) return undefined;
    let isCanceled = false;

    async function requestReviewIfDue(): Promise<void> {
      if (!(await isReviewDue(services)) || isCanceled) return;
      // Stored first: if it cannot be stored, the prompt would repeat on every visit.
      await setLastReviewRequest(services);
      if (!isCanceled) await services.reviewPrompt.requestReview();
    }

    const timer = setTimeout(() => {
      requestReviewIfDue().catch((error: unknown) => console.warn('requestReview failed', error));
    }, PROMPT_DELAY_MS);
    return () => {
      isCanceled = true;
      clearTimeout(timer);
    };
  }, [services, isFinished, isFocused, isAppActive]);
}
