import { act, render, screen, waitFor } from '@testing-library/react-native';

import { AppProviders } from '@/components/app/AppProviders';
import type { DeliveryState } from '@/lib/domain/types';

import { seedGroup } from '../../../dev/seedGroup';
import { createTestServices } from '../../../test/createTestServices';
import { tapButton } from '../../../test/renderApp';
import { PhotoField } from './PhotoField';

async function renderField(photoDelivery: DeliveryState = { status: 'saved' }) {
  const services = createTestServices();
  const group = await seedGroup(services, { names: ['Ana'] });
  await render(
    <AppProviders services={services}>
      <PhotoField group={group} participant={{ ...group.participants[0]!, photoDelivery }} />
    </AppProviders>,
  );
  return services;
}

async function chooseFromMenu(label: RegExp) {
  await tapButton('Add a photo');
  await tapButton(label);
}

it('opens the camera after the menu is dismissed, and deletes the temporary file', async () => {
  const { photoPicker, photoStore } = await renderField();
  let isMenuShown: boolean | undefined;
  jest.mocked(photoPicker.pickPhoto).mockImplementation(async () => {
    isMenuShown = screen.queryByText('Photo of Ana') !== null;
    return 'file:///cache/picked.jpg';
  });
  await chooseFromMenu(/Take a photo/);

  await waitFor(() =>
    expect(photoPicker.deleteTemporaryFile).toHaveBeenCalledWith('file:///cache/picked.jpg'),
  );
  expect(photoPicker.pickPhoto).toHaveBeenCalledWith('camera');
  expect(isMenuShown).toBe(false);
  expect(await photoStore.listFileNames()).toHaveLength(1);
});

it('changes nothing when the picker is canceled', async () => {
  const { photoPicker, photoStore } = await renderField();
  jest.mocked(photoPicker.pickPhoto).mockResolvedValue(null);
  await chooseFromMenu(/Choose from library/);

  await waitFor(() => expect(photoPicker.pickPhoto).toHaveBeenCalled());
  await waitFor(() => expect(screen.getByRole('button', { name: 'Add a photo' })).toBeEnabled());
  expect(await photoStore.listFileNames()).toEqual([]);
});

it('offers the system settings when the camera is denied', async () => {
  const { controls, photoPicker } = await renderField();
  controls.setState({ permissionAnswers: { camera: 'denied', notifications: 'denied' } });
  await chooseFromMenu(/Take a photo/);
  await tapButton('Open settings');

  await waitFor(() => expect(controls.getState().openSettingsCount).toBe(1));
  expect(photoPicker.pickPhoto).not.toHaveBeenCalled();
});

it('shows an error and deletes the temporary file when the write fails', async () => {
  const { controls, photoPicker } = await renderField();
  controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
  await chooseFromMenu(/Choose from library/);

  expect(await screen.findByText(/nothing was changed/)).toBeOnTheScreen();
  expect(photoPicker.deleteTemporaryFile).toHaveBeenCalled();
});

it('shows a queued photo as waiting while the phone is offline', async () => {
  const { controls } = await renderField({ status: 'queued' });
  await act(() => controls.setOnline(false));
  expect(screen.getByText('Waiting for connection')).toBeOnTheScreen();
});

it('shows why the server refused a photo', async () => {
  await renderField({ status: 'refused', errorCode: 'invalid_photo' });
  expect(screen.getByText(/That photo couldn’t be read/)).toBeOnTheScreen();
});
