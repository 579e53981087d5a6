import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';

import { AppError } from '@/lib/domain/errors';

import { openSeededGroup } from '../../test/openSeededGroup';
import { tapButton } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  jest.useRealTimers();
  jest.restoreAllMocks();
});

function findDrawnHeading() {
  return screen.findByRole(
    'heading',
    { name: 'Names are drawn' },
    { timeout: 10_000, interval: 500 },
  );
}

async function confirmDraw(confirmLabel = 'Draw now') {
  await tapButton('Draw names');
  await tapButton(confirmLabel);
}

describe('the confirmation', () => {
  it('draws nothing if it is canceled', async () => {
    const { loadGroup } = await openSeededGroup();
    await confirmDraw('Not yet');
    await waitFor(() => expect(screen.queryByText('Draw now')).not.toBeOnTheScreen());
    expect((await loadGroup()).status).toBe('setup');
  });

  it('shows how the draw works and returns to the confirmation', async () => {
    await openSeededGroup();
    await confirmDraw('How the draw works');
    expect(screen.getByText(/Every possible draw is equally likely/)).toBeOnTheScreen();
    await tapButton('Got it');
    expect(screen.getByRole('button', { name: 'Draw now' })).toBeOnTheScreen();
  });

  it('mentions a forced match', async () => {
    await openSeededGroup({
      names: ['Ana', 'Ben', 'Chloé', 'Dev'],
      households: [
        ['Ana', 'Ben'],
        ['Ana', 'Chloé'],
      ],
    });
    await tapButton('Draw names');
    expect(await screen.findByText('Some matches will be no secret')).toBeOnTheScreen();
  });

  it('names unclaimed participants and pending join requests', async () => {
    const phone = await openSeededGroup({
      mode: 'multi',
      organizerName: 'Ana',
      names: ['Ben', 'Chloé'],
    });
    const { memberships, preview } = await phone.createMemberPhone();
    await act(() => memberships.requestToJoin(preview, 'Zoe'));
    await tapButton('Draw names');
    expect(await screen.findByText('Ben and Chloé haven’t joined yet')).toBeOnTheScreen();
    expect(await screen.findByText('Zoe asked to join')).toBeOnTheScreen();
  });
});

describe('a blocked draw', () => {
  it('says how many participants are missing', async () => {
    await openSeededGroup({ names: ['Ana'] });
    expect(await screen.findByText('Add 2 more people to draw')).toBeOnTheScreen();
    await tapButton('Draw names');
    expect(await screen.findByText(/needs at least 3 people/)).toBeOnTheScreen();
    expect(screen.queryByText('Draw now')).not.toBeOnTheScreen();
  });

  it('needs a connection in multi mode', async () => {
    const { services } = await openSeededGroup({ mode: 'multi' });
    await act(() => services.controls.setOnline(false));
    await tapButton('Draw names');
    expect(await screen.findByRole('heading', { name: 'Connection needed' })).toBeOnTheScreen();
    expect(screen.queryByText('Draw anyway')).not.toBeOnTheScreen();
  });
});

describe('the draw', () => {
  it('calls drawNames once after a double tap, and ends with the success haptic', async () => {
    const { groups } = await openSeededGroup();
    const drawNames = jest.spyOn(groups, 'drawNames');
    const playNotification = jest.spyOn(Haptics, 'notificationAsync');
    await tapButton('Draw names');
    const confirmButton = await screen.findByRole('button', { name: 'Draw now' });
    await fireEvent.press(confirmButton);
    await fireEvent.press(confirmButton);
    await findDrawnHeading();
    expect(drawNames).toHaveBeenCalledTimes(1);
    expect(playNotification).toHaveBeenCalledWith(Haptics.NotificationFeedbackType.Success);
  });

  it('stays pending after the animation until the draw is stored', async () => {
    const { services } = await openSeededGroup();
    services.controls.setState({ databaseFault: { statements: 'writes', effect: 'hang' } });
    await confirmDraw();
    await screen.findByText('Drawing names…');
    await act(() => jest.advanceTimersByTimeAsync(4_000));
    expect(screen.getByText('Drawing names…')).toBeOnTheScreen();
    await act(() => services.controls.setState({ databaseFault: null }));
    expect(await findDrawnHeading()).toBeOnTheScreen();
  });

  it.each([
    ['Open my gift', { organizerName: 'Zoe' }],
    ['Done', {}],
  ])('ends with "%s" in multi mode with %j', async (expectedLabel, seed) => {
    await openSeededGroup({ mode: 'multi', ...seed });
    await confirmDraw('Draw anyway');
    await findDrawnHeading();
    expect(screen.getByRole('button', { name: expectedLabel })).toBeOnTheScreen();
  });

  it.each([
    ['group_changed', /^The group changed just now/],
    ['offline', /^Connection needed/],
    ['server_unavailable', /can’t be reached/],
  ] as const)('shows %s and draws on retry', async (code, expectedMessage) => {
    const { groups, loadGroup } = await openSeededGroup();
    jest.spyOn(groups, 'drawNames').mockRejectedValueOnce(new AppError(code, code));
    await confirmDraw();
    expect(await screen.findByText(expectedMessage)).toBeOnTheScreen();
    await tapButton('Try again');
    await findDrawnHeading();
    expect((await loadGroup()).status).toBe('drawn');
  });

  it('completes if the draw was stored although the call rejected', async () => {
    const { groups } = await openSeededGroup();
    const { drawNames } = groups;
    jest.spyOn(groups, 'drawNames').mockImplementationOnce(async (...parameters) => {
      await drawNames(...parameters);
      throw new AppError('server_unavailable', 'The response was lost');
    });
    await confirmDraw();
    expect(await findDrawnHeading()).toBeOnTheScreen();
  });
});
