import { millisecondsInDay } from 'date-fns/constants';

import { getDeviceStateStore } from './deviceState';
import type { Services } from './Services';

const MIN_REQUEST_INTERVAL_MS = 120 * millisecondsInDay;

/** Whether the system prompt is available and was not requested in the last 120 days. */
export async function isReviewDue({ database, clock, reviewPrompt }: Services): Promise<boolean> {
  if (!(await reviewPrompt.isAvailable())) return false;
  const { lastReviewRequestAt } = await getDeviceStateStore(database).loadState();
  if (lastReviewRequestAt === null) return true;
  return clock.getNow().getTime() - Date.parse(lastReviewRequestAt) >= MIN_REQUEST_INTERVAL_MS;
}

export function setLastReviewRequest({ database, clock }: Services): Promise<void> {
  return getDeviceStateStore(database).updateState({
    lastReviewRequestAt: clock.getNow().toISOString(),
  });
}

/**
 * Handles "Rate the app": the system prompt, or else the store page. Returns which was used.
 * Rejects if the store page cannot be opened.
 */
export async function rateApp(services: Services): Promise<'prompt' | 'storePage' | 'unavailable'> {
  const { reviewPrompt, systemLinks } = services;
  try {
    if (await reviewPrompt.isAvailable()) {
      await reviewPrompt.requestReview();
      // A manual request restarts the interval of the automatic one.
      setLastReviewRequest(services).catch(console.warn);
      return 'prompt';
    }
  } catch (error) {
    console.warn('requestReview failed', error);
  }
  if (reviewPrompt.storeUrl === null) return 'unavailable';
  await systemLinks.openUrl(reviewPrompt.storeUrl);
  return 'storePage';
}
