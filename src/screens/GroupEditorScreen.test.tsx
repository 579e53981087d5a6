import { fireEvent, screen, userEvent } from '@testing-library/react-native';

import { getRepositories } from '@/lib/groups/getRepositories';

import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import { createTestServices } from '../../test/createTestServices';
import { openSeededGroup } from '../../test/openSeededGroup';
import { enterText, renderApp, tapButton } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers({ now: new Date('2027-12-01T12:00') }));

async function openEditor(overrides = {}) {
  const services = createTestServices({ server: createInMemoryServer(), ...overrides });
  await renderApp(services);
  await tapButton('New group');
  await enterText('Group name', ' Flat  4B ');
  return { controls: services.controls, listGroups: getRepositories(services).groups.listGroups };
}

async function createGroup() {
  await tapButton('Create group');
  await screen.findByLabelText('Add a name');
}

async function pickDate(date: string) {
  await tapButton(/^Exchange date/);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), `${date}T12:00`);
}

it('creates a group from its name alone', async () => {
  const { listGroups } = await openEditor();
  await createGroup();
  expect(await listGroups()).toMatchObject([
    {
      name: 'Flat 4B',
      budgetAmount: 25,
      currency: 'EUR',
      exchangeDate: '2027-12-24',
      mode: 'single',
    },
  ]);
});

it('takes the default budget from the currency of the phone', async () => {
  await openEditor({ regionCurrency: 'JPY' });
  expect(screen.getByLabelText('Budget')).toHaveDisplayValue('3000');
});

it('stores a budget typed with a decimal comma', async () => {
  const { listGroups } = await openEditor();
  await enterText('Budget', '12,50');
  await createGroup();
  expect(await listGroups()).toMatchObject([{ budgetAmount: 12.5 }]);
});

it.each([
  ['Group name', ' ', 'Give your group a name.'],
  ['Group name', 'x'.repeat(41), 'That’s 41 characters. The limit is 40.'],
  ['Budget', '10001', 'The limit is 10,000.'],
  ['Budget', '20-30', 'Enter one amount, like 25 or 12.50.'],
])('refuses the %s %j', async (label, text, expectedError) => {
  await openEditor();
  await enterText(label, text);
  await tapButton('Create group');
  expect(screen.getByText(expectedError)).toBeOnTheScreen();
});

it('refuses a past date', async () => {
  await openEditor();
  await pickDate('2027-11-30');
  await tapButton('Create group');
  expect(screen.getByText('Pick today or a later day.')).toBeOnTheScreen();
});

it('keeps the typed name after a failed write', async () => {
  const { controls } = await openEditor();
  controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await tapButton('Create group');
  await screen.findByText(/That didn’t work/);
  expect(screen.getByLabelText('Group name')).toHaveDisplayValue(' Flat  4B ');
});

it('asks before a typed name is discarded', async () => {
  await openEditor();
  await tapButton('Back');
  expect(await screen.findByText('Discard what you typed?')).toBeOnTheScreen();
});

describe('a date past the 90-day limit', () => {
  it('reopens the date picker on "Pick an earlier date"', async () => {
    const { listGroups } = await openEditor();
    await pickDate('2028-04-01');
    await tapButton('Create group');
    await tapButton('Pick an earlier date');
    await screen.findByTestId('date-time-picker');
    expect(await listGroups()).toEqual([]);
  });

  it('is stored on "Keep this date"', async () => {
    const { listGroups } = await openEditor();
    await pickDate('2028-04-01');
    await tapButton('Create group');
    await tapButton('Keep this date');
    await screen.findByLabelText('Add a name');
    expect(await listGroups()).toMatchObject([{ exchangeDate: '2028-04-01' }]);
  });
});

describe('multi mode', () => {
  it('claims the name of the organizer', async () => {
    const { listGroups } = await openEditor();
    await userEvent.press(screen.getByRole('radio', { name: /Own phones/ }));
    await enterText('Your name', 'Ana');
    await createGroup();
    expect(await listGroups()).toMatchObject([
      { participants: [{ name: 'Ana', isClaimed: true }] },
    ]);
  });

  it('needs no name from an organizer who does not take part', async () => {
    const { listGroups } = await openEditor();
    await userEvent.press(screen.getByRole('radio', { name: /Own phones/ }));
    await userEvent.press(screen.getByText('I’m taking part'));
    await createGroup();
    expect(await listGroups()).toMatchObject([{ mode: 'multi', participants: [] }]);
  });
});

it('shows an edit of a drawn group in Group view', async () => {
  await openSeededGroup({ isDrawn: true });
  await tapButton('More');
  await tapButton('Edit group');
  await enterText('Budget', '');
  await tapButton('Save');
  expect(await screen.findByText('No budget')).toBeOnTheScreen();
});
