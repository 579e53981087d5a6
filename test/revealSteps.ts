import { fireEvent, screen } from '@testing-library/react-native';

import type { GroupSeed } from '../dev/seedGroup';
import { openSeededGroup } from './openSeededGroup';
import { tapButton } from './renderApp';

/** Renders the app with a drawn single-mode group and opens Pass the phone. */
export async function openPassThePhone(seed: GroupSeed = {}) {
  const phone = await openSeededGroup({ isDrawn: true, ...seed });
  await tapButton('Pass the phone');
  await screen.findByRole('heading', { name: 'Pass the phone' });
  return phone;
}

export function findGift() {
  return screen.findByRole('button', { name: 'Open gift', disabled: false });
}

/** Goes from Pass the phone to the wrapped gift of `name`. */
export async function startReveal(name: string) {
  await tapButton(new RegExp(`^${name}, (not )?seen`));
  await tapButton(`Yes, I’m ${name}`);
  await findGift();
}

/** Opens the gift through its accessibility action and waits for the card. */
export async function openGift() {
  await fireEvent(await findGift(), 'accessibilityAction', {
    nativeEvent: { actionName: 'activate' },
  });
  await screen.findByTestId('matchCard');
}

/** Includes hidden elements, so that a card that is merely invisible still counts. */
export function queryMatchCard() {
  return screen.queryByTestId('matchCard', { includeHiddenElements: true });
}
