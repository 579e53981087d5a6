const TIMER_STEP_MS = 100;

/** Installs fake timers that leave the event loop running, which response bodies depend on. */
export function installFakeTimers(): void {
  beforeEach(() => {
    jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  });
  afterEach(() => {
    jest.useRealTimers();
  });
}

/** Advances the fake timers in steps, so that the requests which they trigger complete in between. */
export async function advanceTimers(durationMs: number): Promise<void> {
  for (let elapsedMs = 0; elapsedMs < durationMs; elapsedMs += TIMER_STEP_MS) {
    await new Promise((resolve) => setImmediate(resolve));
    await jest.advanceTimersByTimeAsync(TIMER_STEP_MS);
  }
}

/** Advances the fake timers until `promise` settles, and returns it. */
export async function runUntilSettled<Result>(promise: Promise<Result>): Promise<Result> {
  let isSettled = false;
  const markSettled = () => (isSettled = true);
  promise.then(markSettled, markSettled);
  while (!isSettled) await advanceTimers(TIMER_STEP_MS);
  return promise;
}
