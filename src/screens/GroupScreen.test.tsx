import { act, fireEvent, screen } from '@testing-library/react-native';

import { listNames } from '../../test/groups/createTestPhone';
import { createMultiModeGroup } from '../../test/groups/multiMode';
import { openSeededGroup } from '../../test/openSeededGroup';
import { enterText, renderApp, tapButton } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function submitName(name: string) {
  await enterText('Add a name', name);
  await fireEvent(screen.getByLabelText('Add a name'), 'submitEditing');
}

describe('the name entry', () => {
  it('adds a name on Return and is then empty', async () => {
    await openSeededGroup({ names: [] });
    await submitName('Ana');
    await screen.findByTestId('participant-Ana');
    expect(screen.getByLabelText('Add a name')).toHaveDisplayValue('');
  });

  it('replaces the Draw button while it holds a name', async () => {
    await openSeededGroup();
    await enterText('Add a name', 'Zoe');
    expect(screen.queryByRole('button', { name: 'Draw names' })).not.toBeOnTheScreen();
    await tapButton('Add');
    expect(await screen.findByTestId('participant-Zoe')).toBeOnTheScreen();
  });

  it('names the existing participant of a duplicate', async () => {
    await openSeededGroup();
    await submitName('CHLOE\u0301 ');
    expect(screen.getByText(/^Chloé is already in this group/)).toBeOnTheScreen();
  });

  it('names the limit in a full group', async () => {
    await openSeededGroup({ names: Array.from({ length: 300 }, (_, index) => `Person ${index}`) });
    await submitName('Zoe');
    expect(screen.getByText('A group can have up to 300 people.')).toBeOnTheScreen();
  });

  it('keeps the name after a failed write', async () => {
    const { services } = await openSeededGroup();
    services.controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
    await submitName('Zoe');
    await screen.findByText(/That didn’t work/);
    expect(screen.getByLabelText('Add a name')).toHaveDisplayValue('Zoe');
  });

  it('confirms a name that is added out of sight in a long list', async () => {
    await openSeededGroup({ names: Array.from({ length: 30 }, (_, index) => `Person ${index}`) });
    await submitName('Zoe');
    expect(await screen.findByText('Zoe was added')).toBeOnTheScreen();
  });

  it('is absent after the draw', async () => {
    await openSeededGroup({ isDrawn: true });
    await screen.findByText('Names are drawn');
    expect(screen.queryByLabelText('Add a name')).not.toBeOnTheScreen();
  });
});

describe('a pasted list', () => {
  async function pasteList(text: string) {
    const { loadGroup } = await openSeededGroup({ names: ['Ana'] });
    await enterText('Add a name', text);
    await screen.findByText('Add people');
    return async () => listNames(await loadGroup());
  }

  it('adds the names that were not removed in the preview', async () => {
    const loadNames = await pasteList('• Ben\n• Chloé\n• Dev');
    await tapButton('Remove Chloé');
    await tapButton('Add 2 people');
    await screen.findByTestId('participant-Dev');
    expect(await loadNames()).toEqual(['Ana', 'Ben', 'Dev']);
  });

  it('cannot be added while a name is flagged', async () => {
    await pasteList('Ben\nana');
    expect(screen.getByRole('button', { name: 'Add 2 people' })).toBeDisabled();
  });

  it('keeps its order when a flagged name is corrected', async () => {
    const loadNames = await pasteList('Ben\nana\nDev');
    await enterText('Name 2', 'Ana B');
    await tapButton('Add 3 people');
    await screen.findByTestId('participant-Dev');
    expect(await loadNames()).toEqual(['Ana', 'Ben', 'Ana B', 'Dev']);
  });

  it('says by how many it exceeds the limit', async () => {
    await pasteList(Array.from({ length: 305 }, (_, index) => `Person ${index}`).join('\n'));
    expect(screen.getByText('That’s 6 too many')).toBeOnTheScreen();
  });
});

it('deletes the group after a confirmation and returns to Home', async () => {
  await openSeededGroup();
  await tapButton('More');
  await tapButton('Delete group');
  await screen.findByText('Delete Cousins?');
  await tapButton('Delete group');
  expect(await screen.findByText('Who will you surprise?')).toBeOnTheScreen();
});

describe('for a member', () => {
  async function openAsMember() {
    const group = await createMultiModeGroup();
    await renderApp((await group.claimName('Ben')).services);
    await tapButton(/^Book club, /);
    return group;
  }

  it('offers no action of the organizer', async () => {
    await openAsMember();
    await tapButton('More');
    await screen.findByText('Leave group');
    expect(screen.queryByText(/Draw names|Edit group|Delete group|^Invite/)).not.toBeOnTheScreen();
  });

  it('offers the gift once names are drawn', async () => {
    const { drawNames } = await openAsMember();
    await act(drawNames);
    expect(await screen.findByRole('button', { name: 'Open my gift' })).toBeOnTheScreen();
  });

  it('says that the name was released', async () => {
    const { organizer, groupId, ids } = await openAsMember();
    await act(() => organizer.memberships.releaseName(groupId, ids.Ben, 'newPhone'));
    expect(await screen.findByText('Your name was released')).toBeOnTheScreen();
  });

  it('says that the group was deleted', async () => {
    const { organizer, groupId } = await openAsMember();
    await act(() => organizer.groups.deleteGroup(groupId));
    expect(await screen.findByText('This group is gone')).toBeOnTheScreen();
  });
});

it('adds an approved join request to the list', async () => {
  const { organizer, requestToJoin } = await createMultiModeGroup();
  await requestToJoin('Zoe');
  await renderApp(organizer.services);
  await tapButton(/^Book club, /);
  await tapButton('Approve Zoe');
  expect(await screen.findByTestId('participant-Zoe')).toHaveTextContent(/Joined/);
});
