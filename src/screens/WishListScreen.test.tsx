import { screen, userEvent, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { createTestPhone, getParticipantId } from '../../test/groups/createTestPhone';
import { createMultiModeGroup, getStoredParticipant } from '../../test/groups/multiMode';
import { mockAppState } from '../../test/mockAppState';
import { openSeededGroup } from '../../test/openSeededGroup';
import { enterText, renderApp, tapButton } from '../../test/renderApp';

const OVERLONG_WISH = 'x'.repeat(130);

const setAppState = mockAppState();

beforeEach(() => jest.useFakeTimers());

async function confirmOwner() {
  await tapButton(/^Wish list/);
  await tapButton('Yes, I’m Ben');
  await screen.findByText('Only your Secret Santa sees these.');
}

async function openWishList(items: string[] = [], elapsedDayCount = 0) {
  const { services, groups, group } = await openSeededGroup({
    daysUntilExchange: 1,
    wishes: { Ben: items },
  });
  services.controls.setNow(addDays(new Date(), elapsedDayCount).toISOString());
  await userEvent.press(await screen.findByTestId('participant-Ben'));
  await confirmOwner();
  const loadItems = async () =>
    (await groups.getWishList(group.id, getParticipantId(group, 'Ben'))).items;
  return { loadItems, controls: services.controls };
}

it('saves a typed wish without a button', async () => {
  const { loadItems } = await openWishList();
  await enterText('Add a wish', 'Wool socks');
  await screen.findByText('Saved');
  expect(await loadItems()).toEqual(['Wool socks']);
});

it('saves before the debounce when the app goes to the background', async () => {
  const { loadItems } = await openWishList();
  await enterText('Add a wish', 'Wool socks');
  await setAppState('background');
  expect(await loadItems()).toEqual(['Wool socks']);
});

it('saves before the debounce when the screen is left', async () => {
  const { loadItems } = await openWishList();
  await enterText('Add a wish', 'Wool socks');
  await tapButton('Done');
  expect(await loadItems()).toEqual(['Wool socks']);
});

it('saves an edit of an existing wish', async () => {
  const { loadItems } = await openWishList(['Tea', 'Socks']);
  await enterText('Wish 1', 'Green tea');
  await screen.findByText('Saved');
  expect(await loadItems()).toEqual(['Green tea', 'Socks']);
});

it('restores a removed wish at its index on Undo', async () => {
  const { loadItems } = await openWishList(['Tea', 'Socks', 'A book']);
  await tapButton('Remove wish 2');
  await screen.findByText('Saved');
  expect(await loadItems()).toEqual(['Tea', 'A book']);
  await tapButton('Undo');
  await screen.findByText('Saved');
  expect(await loadItems()).toEqual(['Tea', 'Socks', 'A book']);
});

it('refuses an overlong paste with its length', async () => {
  const { loadItems } = await openWishList();
  await enterText('Add a wish', OVERLONG_WISH);
  expect(screen.getByText('That’s 130 characters. The limit is 120.')).toBeOnTheScreen();
  await tapButton('Done');
  expect(await loadItems()).toEqual([]);
});

it('keeps an overlong paste for the next visit', async () => {
  await openWishList();
  await enterText('Add a wish', OVERLONG_WISH);
  await tapButton('Done');
  await confirmOwner();
  expect(await screen.findByLabelText('Wish 1')).toHaveDisplayValue(OVERLONG_WISH);
});

it('has no entry field at 20 wishes', async () => {
  await openWishList(Array.from({ length: 20 }, (_, index) => `Wish ${index}`));
  await screen.findByText('Wishes · 20/20');
  expect(screen.queryByLabelText('Add a wish')).not.toBeOnTheScreen();
});

it('is read-only after the exchange date', async () => {
  await openWishList(['Tea'], 2);
  await screen.findByText('Tea');
  expect(screen.queryByLabelText(/^(Wish 1|Add a wish)$/)).not.toBeOnTheScreen();
});

it('saves on "Try again" after a failed write', async () => {
  const { loadItems, controls } = await openWishList();
  controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await enterText('Add a wish', 'Wool socks');
  await screen.findByText('Your latest changes aren’t saved');
  controls.setState({ databaseFault: null });
  await tapButton('Try again');
  await screen.findByText('Saved');
  expect(await loadItems()).toEqual(['Wool socks']);
});

it('asks before a wish whose write has failed is left behind', async () => {
  const { controls } = await openWishList();
  controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await enterText('Add a wish', 'Wool socks');
  await screen.findByText('Your latest changes aren’t saved');
  await tapButton('Done');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

it('shows an offline edit as "Waiting for connection"', async () => {
  const { services } = await (await createMultiModeGroup()).claimName('Ben');
  services.controls.setOnline(false);
  await renderApp(services);
  await tapButton(/^Book club, /);
  await tapButton('Write my wishes');
  await enterText('Add a wish', 'Wool socks');
  expect(await screen.findByText('Waiting for connection')).toBeOnTheScreen();
});

it('keeps the wishes of a claimed name that arrive while the editor is open', async () => {
  const group = await createMultiModeGroup();
  getStoredParticipant(group, 'Ben').wishItems = ['Tea'];
  const phone = createTestPhone(group.server);
  const stopRefusing = phone.intercept(
    /^GET .*wishlist$/,
    async () => new Response('', { status: 404 }),
  );
  await group.claimName('Ben', phone);
  await renderApp(phone.services);
  await tapButton(/^Book club, /);
  await tapButton('Write my wishes');
  await enterText('Add a wish', 'Socks');

  stopRefusing();
  await setAppState('active');
  await screen.findByDisplayValue('Tea');
  await enterText('Add a wish', 'Wool socks');
  await waitFor(() =>
    expect(getStoredParticipant(group, 'Ben').wishItems).toEqual(['Tea', 'Wool socks']),
  );
});
