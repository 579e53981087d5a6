import { useIsFocused } from '@react-navigation/native';
import { act, renderHook } from '@testing-library/react-native';

import { rateApp } from '@/lib/device/reviewRequests';
import { getRepositories } from '@/lib/groups/getRepositories';

import { createTestServices, type TestServices } from '../../test/createTestServices';
import { useIsAppActive } from './useIsAppActive';
import { useReviewPrompt } from './useReviewPrompt';
import { DependenciesContext } from './useServices';

jest.mock('@react-navigation/native', () => ({ useIsFocused: jest.fn() }));
jest.mock('./useIsAppActive');

const TRANSITION_DURATION_MS = 500;

let services: TestServices;

function renderPrompt(isFinished: boolean) {
  const dependencies = { services, repositories: getRepositories(services) };
  return renderHook(useReviewPrompt, {
    initialProps: isFinished,
    wrapper: ({ children }) => (
      <DependenciesContext value={dependencies}>{children}</DependenciesContext>
    ),
  });
}

async function getRequestCountAfter(durationMs = 10_000): Promise<number> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  return services.controls.getState().reviewRequestCount;
}

beforeEach(async () => {
  services = createTestServices();
  // sql.js loads on real timers.
  await services.database.runTransaction(async () => {});
  jest.useFakeTimers();
  jest.mocked(useIsFocused).mockReturnValue(true);
  jest.mocked(useIsAppActive).mockReturnValue(true);
});

afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

it('requests the prompt once the reveals are finished and the transition is over', async () => {
  const { rerender } = await renderPrompt(false);
  expect(await getRequestCountAfter()).toBe(0);

  await rerender(true);
  expect(await getRequestCountAfter(TRANSITION_DURATION_MS)).toBe(0);
  expect(await getRequestCountAfter()).toBe(1);
});

it.each([
  ['a reveal covers the screen', useIsFocused],
  ['the app is in the background', useIsAppActive],
])('waits while %s', async (_description, hook) => {
  jest.mocked(hook).mockReturnValue(false);
  const { rerender } = await renderPrompt(true);
  expect(await getRequestCountAfter()).toBe(0);

  jest.mocked(hook).mockReturnValue(true);
  await rerender(true);
  expect(await getRequestCountAfter()).toBe(1);
});

it('is canceled when a reveal opens during the availability check', async () => {
  jest
    .spyOn(services.reviewPrompt, 'isAvailable')
    .mockImplementation(() => new Promise((resolve) => setTimeout(() => resolve(true), 60_000)));
  const { rerender } = await renderPrompt(true);
  await getRequestCountAfter();
  expect(services.reviewPrompt.isAvailable).toHaveBeenCalled();

  jest.mocked(useIsFocused).mockReturnValue(false);
  await rerender(true);
  expect(await getRequestCountAfter(60_000)).toBe(0);
});

it.each([
  ['2027-04-30T12:00Z', 1],
  ['2027-05-01T12:01Z', 2],
])('after a request on 1 January, has by %s made %i in all', async (time, expectedCount) => {
  services.controls.setNow('2027-01-01T12:00Z');
  await renderPrompt(true);
  await getRequestCountAfter();

  services.controls.setNow(time);
  await renderPrompt(true);
  expect(await getRequestCountAfter()).toBe(expectedCount);
});

it('does not follow a recent "Rate the app"', async () => {
  await rateApp(services);
  await renderPrompt(true);
  expect(await getRequestCountAfter()).toBe(1);
});

it('neither opens the store nor starts the interval where the prompt is unavailable', async () => {
  services.controls.setState({
    reviewAvailability: 'unavailable',
    storeUrl: 'https://store.example',
  });
  await renderPrompt(true);
  expect(await getRequestCountAfter()).toBe(0);
  expect(services.controls.getState().openedUrls).toEqual([]);

  services.controls.setState({ reviewAvailability: 'available' });
  await renderPrompt(true);
  expect(await getRequestCountAfter()).toBe(1);
});

it('requests nothing if the request time cannot be stored', async () => {
  jest.spyOn(console, 'warn').mockImplementation(() => {});
  services.controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await renderPrompt(true);
  expect(await getRequestCountAfter()).toBe(0);
});
