import { screen, userEvent, waitFor } from '@testing-library/react-native';

import type { GroupSeed } from '../../dev/seedGroup';
import { createMultiModeGroup } from '../../test/groups/multiMode';
import { openSeededGroup } from '../../test/openSeededGroup';
import { enterText, renderApp, tapButton } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openParticipant(seed: GroupSeed = {}) {
  const phone = await openSeededGroup(seed);
  await userEvent.press(await screen.findByTestId('participant-Ben'));
  return phone;
}

it('renames a participant', async () => {
  await openParticipant();
  await enterText('Name', 'Benji');
  await tapButton('Save');
  expect(await screen.findByTestId('participant-Benji')).toBeOnTheScreen();
});

it('accepts a change of letter case in the same name', async () => {
  await openParticipant();
  await enterText('Name', 'BEN');
  await tapButton('Save');
  expect(await screen.findByTestId('participant-BEN')).toBeOnTheScreen();
});

it('refuses the name of another participant', async () => {
  await openParticipant();
  await enterText('Name', 'ana');
  await tapButton('Save');
  expect(screen.getByText(/^Ana is already in this group/)).toBeOnTheScreen();
});

it('removes a participant with their exclusions', async () => {
  const { loadGroup } = await openParticipant({ households: [['Ana', 'Ben']] });
  await tapButton('Remove from group');
  await tapButton('Remove');
  await screen.findByText('People · 5');
  expect((await loadGroup()).exclusions).toEqual([]);
});

it('offers neither renaming nor removal after the draw', async () => {
  await openParticipant({ isDrawn: true });
  await screen.findByText('Names can’t change after the draw.');
  expect(screen.queryByLabelText('Name')).not.toBeOnTheScreen();
  expect(screen.queryByText('Remove from group')).not.toBeOnTheScreen();
});

it('shows no wish before "Are you Ben?" is confirmed', async () => {
  await openParticipant({ wishes: { Ben: ['Wool socks'] } });
  await tapButton(/^Wish list/);
  await screen.findByText('Are you Ben?');
  expect(screen.queryByDisplayValue('Wool socks', { includeHiddenElements: true })).toBeNull();
});

it('offers a redraw when a wrong person is released after the draw', async () => {
  const { organizer, claimName, drawNames } = await createMultiModeGroup();
  await claimName('Ben');
  await drawNames();
  await renderApp(organizer.services);
  await tapButton(/^Book club, /);
  await userEvent.press(await screen.findByTestId('participant-Ben'));
  await tapButton(/^Release name/);
  await tapButton(/^Wrong person/);
  await waitFor(() => expect(screen.getByRole('button', { name: 'Redraw' })).toBeOnTheScreen());
});
