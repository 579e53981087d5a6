import { fireEvent, render, screen, userEvent } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/AppProviders';
import type { Services } from '@/lib/device/Services';
import { RootNavigator } from '@/navigation/RootNavigator';

/** Renders the whole app on `services` and waits for Home. */
export async function renderApp(services: Services) {
  const result = await render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  await screen.findByRole('button', { name: 'New group' });
  return result;
}

export async function tapButton(name: string | RegExp) {
  await userEvent.press(await screen.findByRole('button', { name }));
}

/** Replaces the text of the input named `label`, as a paste would. */
export async function enterText(label: string, text: string) {
  await fireEvent.changeText(await screen.findByLabelText(label), text);
}
