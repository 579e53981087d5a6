import { act, fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { openGroupAsMember, openSeededGroup } from '../../test/openSeededGroup';
import { tapButton } from '../../test/renderApp';
import type { GroupSeed } from '../../dev/seedGroup';

// Jest loads a build of the swipeable that has no worklets. e2e/draw.spec.ts covers the swipe.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  jest.fn(({ children }) => children),
);

async function openExclusions(seed: GroupSeed) {
  const phone = await openSeededGroup(seed);
  await tapButton(/^Exclusions/);
  return phone;
}

async function openPicker(seed: GroupSeed, selectedNames: string[]) {
  const phone = await openExclusions(seed);
  await tapButton('Keep people apart');
  for (const name of selectedNames) {
    await userEvent.press(await screen.findByRole('checkbox', { name }));
  }
  return phone;
}

describe('the picker', () => {
  it('stores every pair of a household in one step', async () => {
    const { loadGroup } = await openPicker({}, ['Ana', 'Ben', 'Chloé']);
    await tapButton('Keep apart');
    expect(await screen.findByText('All kept apart · 3 pairs')).toBeOnTheScreen();
    expect((await loadGroup()).exclusions).toHaveLength(3);
  });

  it('warns before saving a selection that makes the draw impossible', async () => {
    await openPicker({ names: ['Ana', 'Ben', 'Chloé'] }, ['Ana', 'Ben']);
    expect(await screen.findByText('This would make a draw impossible')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep apart' })).toBeEnabled();
  });

  it('warns before saving a selection that forces a match', async () => {
    await openPicker({ names: ['Ana', 'Ben', 'Chloé', 'Dev'], households: [['Ana', 'Ben']] }, [
      'Ana',
      'Chloé',
    ]);
    expect(await screen.findByText('A match would be no secret')).toBeOnTheScreen();
  });

  it('disables saving a pair that exists', async () => {
    await openPicker({ households: [['Ana', 'Ben']] }, ['Ben', 'Ana']);
    expect(await screen.findByText('They’re already kept apart')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Keep apart' })).toBeDisabled();
  });

  it('keeps the selection if the write fails', async () => {
    const { services } = await openPicker({}, ['Ana', 'Ben']);
    services.controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
    await tapButton('Keep apart');
    expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
    expect(screen.getAllByRole('checkbox', { checked: true })).toHaveLength(2);
    await waitFor(() => expect(screen.getByRole('button', { name: 'Keep apart' })).toBeEnabled());
  });
});

describe('the list', () => {
  it('removes a pair through its accessibility action, and Undo restores it', async () => {
    const { loadGroup } = await openExclusions({ households: [['Ana', 'Ben']] });
    await fireEvent(await screen.findByText('Ana and Ben'), 'accessibilityAction', {
      nativeEvent: { actionName: 'remove' },
    });
    expect(await screen.findByText('Anyone can draw anyone')).toBeOnTheScreen();
    await tapButton('Undo');
    expect(await screen.findByText('Ana and Ben')).toBeOnTheScreen();
    expect((await loadGroup()).exclusions).toHaveLength(1);
  });

  it('removes one pair of an expanded household', async () => {
    await openExclusions({ households: [['Ana', 'Ben', 'Chloé']] });
    await tapButton(/^Ana, Ben and Chloé/);
    await tapButton('Remove Ana and Chloé');
    expect(await screen.findByText('Kept apart · 2 pairs')).toBeOnTheScreen();
    expect(screen.queryByText('Ana and Chloé')).not.toBeOnTheScreen();
  });

  it('removes a whole household', async () => {
    const { loadGroup } = await openExclusions({
      households: [
        ['Ana', 'Ben', 'Chloé'],
        ['Dev', 'Elif'],
      ],
    });
    await tapButton(/^Ana, Ben and Chloé/);
    await tapButton('Remove all 3 pairs');
    expect(await screen.findByText('Kept apart · 1 pair')).toBeOnTheScreen();
    expect((await loadGroup()).exclusions).toHaveLength(1);
  });

  it('names a forced match', async () => {
    await openExclusions({
      names: ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif'],
      households: ['Ben', 'Chloé', 'Dev'].map((name) => ['Ana', name]),
    });
    expect(
      await screen.findByText(/^Ana and Elif will always draw each other\./),
    ).toBeOnTheScreen();
  });

  it('makes an impossible draw possible in one tap', async () => {
    await openExclusions({
      names: ['Ana', 'Ben', 'Chloé', 'Dev', 'Elif'],
      households: [['Ana', 'Ben', 'Chloé']],
    });
    expect(
      await screen.findByText(/^Ana, Ben and Chloé can only give to Dev and Elif/),
    ).toBeOnTheScreen();
    await tapButton('Remove that exclusion');
    expect(await screen.findByText('A draw is possible')).toBeOnTheScreen();
  });

  it('is read-only after the draw', async () => {
    await openExclusions({ households: [['Ana', 'Ben']], isDrawn: true });
    expect(await screen.findByText('Exclusions can’t change now.')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Remove|Keep people apart/ }),
    ).not.toBeOnTheScreen();
  });

  it('is read-only offline in multi mode', async () => {
    const { services } = await openExclusions({ mode: 'multi', households: [['Ana', 'Ben']] });
    await act(() => services.controls.setOnline(false));
    expect(screen.getByRole('button', { name: 'Keep people apart' })).toBeDisabled();
    expect(screen.queryByRole('button', { name: /Remove/ })).not.toBeOnTheScreen();
  });

  it('is read-only for a member', async () => {
    await openGroupAsMember({ households: [['Ana', 'Ben']] }, 'Dev');
    await tapButton(/^Exclusions/);
    expect(await screen.findByText('Ana and Ben')).toBeOnTheScreen();
    expect(
      screen.queryByRole('button', { name: /Remove|Keep people apart/ }),
    ).not.toBeOnTheScreen();
  });
});
