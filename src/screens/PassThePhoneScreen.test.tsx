import { screen, userEvent, waitFor } from '@testing-library/react-native';

import { mockAppState } from '../../test/mockAppState';
import { tapButton } from '../../test/renderApp';
import { openGift, openPassThePhone, startReveal } from '../../test/revealSteps';

const NAMES = ['Ana', 'Ben', 'Chloé'];
const LARGE_GROUP_NAMES = [...Array.from({ length: 299 }, (_, index) => `Guest ${index}`), 'Zoë'];

mockAppState();

function listTiles() {
  return screen.queryAllByRole('button', { name: /, (not )?seen/ });
}

describe('progress', () => {
  it('ticks and counts the people who have seen their match', async () => {
    await openPassThePhone({ names: NAMES, seenNames: ['Ben'] });
    expect(listTiles().map(({ props }) => props.accessibilityLabel)).toEqual([
      'Ana, not seen yet',
      'Ben, seen',
      'Chloé, not seen yet',
    ]);
    expect(screen.getByText(/1 of 3 has looked/)).toBeOnTheScreen();
  });

  it('finishes after the last reveal, and only then requests a review', async () => {
    const { services } = await openPassThePhone({ names: NAMES, seenNames: ['Ana', 'Ben'] });
    await startReveal('Chloé');
    await openGift();
    await tapButton('Hide and pass on');
    expect(services.controls.getState().reviewRequestCount).toBe(0);
    await tapButton('Finish');
    expect(await screen.findByText('Everyone has seen their match')).toBeOnTheScreen();
    await waitFor(() => expect(services.controls.getState().reviewRequestCount).toBe(1), {
      timeout: 10_000,
    });
  });
});

describe('secrecy on a shared phone', () => {
  it('opens no gift if the answer to "Are you Ana?" is no', async () => {
    await openPassThePhone();
    await tapButton('Ana, not seen yet');
    expect(await screen.findByRole('heading', { name: 'Are you Ana?' })).toBeOnTheScreen();
    expect(screen.queryByText(/opened already/)).toBeNull();
    await tapButton('No, go back');
    await waitFor(() => expect(screen.queryByText('Are you Ana?')).toBeNull());
    expect(screen.queryByRole('button', { name: 'Open gift' })).toBeNull();
  });

  it('says in the question that a name was seen already', async () => {
    await openPassThePhone({ seenNames: ['Ana'] });
    await tapButton('Ana, seen');
    expect(await screen.findByText(/has been opened already/)).toBeOnTheScreen();
  });

  it('shows a wish list only to its owner, behind the question', async () => {
    await openPassThePhone({ wishes: { Ana: ['Wool socks'], Ben: ['Ginger tea'] } });
    await tapButton('Ana, not seen yet');
    expect(screen.queryByText(/Wool socks|Ginger tea/, { includeHiddenElements: true })).toBeNull();
    await tapButton('Edit my wish list');
    expect(await screen.findByDisplayValue('Wool socks')).toBeOnTheScreen();
    expect(screen.queryByDisplayValue('Ginger tea', { includeHiddenElements: true })).toBeNull();
  });

  it('reads no match outside a reveal', async () => {
    const { groups } = await openPassThePhone({ names: NAMES });
    const getMatch = jest.spyOn(groups, 'getMatch');
    await startReveal('Ana');
    await tapButton('Close');
    await tapButton('Ben, not seen yet');
    await screen.findByText('Are you Ben?');
    expect(getMatch).toHaveBeenCalledTimes(1);
  });
});

describe('a group of 300', () => {
  it('renders only the first rows', async () => {
    await openPassThePhone({ names: LARGE_GROUP_NAMES });
    expect(listTiles().length).toBeGreaterThan(0);
    expect(listTiles().length).toBeLessThan(50);
  });

  it('finds a name without its diacritics', async () => {
    await openPassThePhone({ names: LARGE_GROUP_NAMES });
    await userEvent.type(screen.getByLabelText('Search names'), 'zoe');
    expect(listTiles().map(({ props }) => props.accessibilityLabel)).toEqual(['Zoë, not seen yet']);
  });

  it('says that a search has no result', async () => {
    await openPassThePhone({ names: LARGE_GROUP_NAMES });
    await userEvent.type(screen.getByLabelText('Search names'), 'x');
    expect(screen.getByText('No one by that name')).toBeOnTheScreen();
  });
});
