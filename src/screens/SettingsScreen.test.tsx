import { fireEvent, screen, userEvent, waitFor } from '@testing-library/react-native';

import { getDeviceStateStore } from '@/lib/device/deviceState';

import { seedGroup } from '../../dev/seedGroup';
import type { StandInState } from '../../dev/standIns/standInState';
import { createTestServices } from '../../test/createTestServices';
import { renderApp, tapButton } from '../../test/renderApp';

const STORE_URL = 'https://store.example/giftwink';

async function openSettings(state: Partial<StandInState> = {}, services = createTestServices()) {
  services.controls.setState(state);
  await renderApp(services);
  await tapButton('Settings');
  return services;
}

it('uses the chosen default style for a new group', async () => {
  await openSettings();
  await userEvent.press(screen.getByRole('radio', { name: 'Fireside' }));
  await tapButton('Back');
  await tapButton('New group');
  expect(await screen.findByRole('radio', { name: 'Fireside' })).toBeChecked();
});

it('stores the picked reminder time', async () => {
  const { database } = await openSettings();
  await tapButton(/^Reminder time/);
  await fireEvent.changeText(screen.getByTestId('date-time-picker'), '2027-12-01T07:05');
  expect(await screen.findByText(/7:05/)).toBeOnTheScreen();
  expect(getDeviceStateStore(database).getState().reminderTime).toBe('07:05');
});

it('shows an error and restores the switch if the setting cannot be stored', async () => {
  const { controls } = await openSettings();
  controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await fireEvent(screen.getByLabelText('Daily reminder'), 'valueChange', false);
  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Reminder time/ })).toBeOnTheScreen();
});

it('offers the system settings when notifications are denied', async () => {
  const { controls } = await openSettings({
    permissions: { camera: 'denied', notifications: 'denied' },
  });
  await tapButton('Open settings');
  expect(controls.getState().openSettingsCount).toBe(1);
});

it('asks again, and schedules the reminder, while the OS still allows a prompt', async () => {
  const services = createTestServices();
  await seedGroup(services, {});
  await getDeviceStateStore(services.database).updateState({
    hasRequestedReminderPermission: true,
  });
  const { controls } = await openSettings({}, services);
  await tapButton('Allow notifications');
  await waitFor(() => expect(controls.getState().scheduledNotifications).not.toEqual([]));
  await waitFor(() => expect(screen.queryByText('Notifications are off')).toBeNull());
});

describe('Rate the app', () => {
  it('requests the system prompt on every tap and thanks the user', async () => {
    const { controls } = await openSettings();
    await tapButton(/Rate the app/);
    expect(await screen.findByText(/^Thank you! If no prompt appeared/)).toBeOnTheScreen();
    await tapButton(/Rate the app/);
    expect(controls.getState().reviewRequestCount).toBe(2);
  });

  it('offers the store page in case the OS suppressed its prompt', async () => {
    const { controls } = await openSettings({ storeUrl: STORE_URL });
    await tapButton(/Rate the app/);
    await tapButton('Open store');
    expect(controls.getState().openedUrls).toEqual([STORE_URL]);
  });

  it.each(['unavailable', 'failing'] as const)(
    'opens the store page when the prompt is %s',
    async (reviewAvailability) => {
      const warn = jest.spyOn(console, 'warn').mockImplementation(() => {});
      const { controls } = await openSettings({ reviewAvailability, storeUrl: STORE_URL });
      await tapButton(/Rate the app/);
      await waitFor(() => expect(controls.getState().openedUrls).toEqual([STORE_URL]));
      warn.mockRestore();
    },
  );

  it('says so when there is neither a prompt nor a store page', async () => {
    await openSettings({ reviewAvailability: 'unavailable' });
    await tapButton(/Rate the app/);
    expect(await screen.findByText(/Rating isn’t available/)).toBeOnTheScreen();
  });

  it('says so when the store page cannot be opened', async () => {
    const services = await openSettings({ reviewAvailability: 'unavailable', storeUrl: STORE_URL });
    jest.spyOn(services.systemLinks, 'openUrl').mockRejectedValue(new Error('No handler'));
    await tapButton(/Rate the app/);
    expect(await screen.findByText(/The store couldn’t be opened/)).toBeOnTheScreen();
  });
});
