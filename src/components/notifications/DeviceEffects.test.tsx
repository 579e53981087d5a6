import { act, render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/AppProviders';
import { checkForDraws } from '@/lib/notifications/notificationSync';
import { RootNavigator } from '@/navigation/RootNavigator';

import { createMultiModeGroup } from '../../../test/groups/multiMode';
import { renderApp, tapButton } from '../../../test/renderApp';

/** Opens the app on Ben's phone, after his claim, and answers the permission prompt. */
async function openMemberApp(answer: 'granted' | 'denied') {
  const group = await createMultiModeGroup();
  const { services } = await group.claimName('Ben');
  const { controls } = services;
  controls.setState({ permissionAnswers: { camera: 'denied', notifications: answer } });
  const { unmount } = await renderApp(services);
  await waitFor(() => expect(controls.getState().permissionPrompts).toEqual(['notifications']));
  await waitFor(() => expect(controls.getState().isBackgroundTaskEnabled).toBe(true));
  return { ...group, services, controls, closeApp: unmount };
}

it('notifies an open app of the draw over the live connection, and a tap opens the group', async () => {
  const { controls, groupId, drawNames } = await openMemberApp('granted');
  await act(drawNames);
  await waitFor(() => expect(controls.getState().notifiedGroupIds).toEqual([groupId]));
  expect(screen.queryByText('Names have been drawn')).toBeNull();

  await act(() => controls.tapNotification());
  expect(await screen.findByRole('heading', { name: 'Book club' })).toBeOnTheScreen();
});

it('notifies a closed app from the background task, and a tap launches into the group', async () => {
  const { services, controls, groupId, drawNames, closeApp } = await openMemberApp('granted');
  await closeApp();
  await drawNames();
  services.backgroundTask.defineTask(() => checkForDraws(services));
  await controls.runBackgroundTask();
  expect(controls.getState().notifiedGroupIds).toEqual([groupId]);

  controls.tapNotification();
  await render(
    <AppProviders services={services}>
      <RootNavigator />
    </AppProviders>,
  );
  expect(await screen.findByRole('heading', { name: 'Book club' })).toBeOnTheScreen();
  expect(controls.getState().notifiedGroupIds).toEqual([groupId]);
});

it('shows the banner on the next open if permission was denied, and it opens the group', async () => {
  const { services, drawNames, closeApp } = await openMemberApp('denied');
  await closeApp();
  await drawNames();
  await renderApp(services);
  await tapButton(/Names have been drawn/);
  expect(await screen.findByRole('heading', { name: 'Book club' })).toBeOnTheScreen();
});

it('keeps a dismissed banner hidden until a redraw', async () => {
  const { drawNames } = await openMemberApp('denied');
  await act(drawNames);
  await tapButton('Dismiss announcement');
  await waitFor(() => expect(screen.queryByText('Names have been drawn')).toBeNull());

  await act(drawNames);
  expect(await screen.findByText('Names have been drawn again')).toBeOnTheScreen();
});
