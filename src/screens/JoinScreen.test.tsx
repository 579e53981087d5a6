import { act, screen } from '@testing-library/react-native';

import { formatInviteMessage } from '@/lib/domain/joinCode';

import { createTestServices } from '../../test/createTestServices';
import { createMultiModeGroup } from '../../test/groups/multiMode';
import { enterText, renderApp, tapButton } from '../../test/renderApp';

beforeEach(() => jest.useFakeTimers());

async function openJoin() {
  const group = await createMultiModeGroup();
  const services = createTestServices({ server: group.server });
  await renderApp(services);
  await tapButton('Join with code');
  return { ...group, controls: services.controls };
}

async function openClaim() {
  const group = await openJoin();
  await enterText('Join code', group.joinCode);
  await screen.findByText('Who are you?');
  return group;
}

describe('Join', () => {
  it('opens Claim for a pasted invite message', async () => {
    const { joinCode } = await openJoin();
    await enterText('Join code', formatInviteMessage('Book club', joinCode));
    expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  });

  it('says "Group not found" for an unknown code', async () => {
    await openJoin();
    await enterText('Join code', '222222');
    expect(await screen.findByText('Group not found')).toBeOnTheScreen();
  });

  it('says that a submitted code is incomplete', async () => {
    await openJoin();
    await enterText('Join code', 'k7m');
    await tapButton('Join');
    expect(screen.getByText('Enter all 6 characters.')).toBeOnTheScreen();
  });

  it('keeps scanning after a QR code that holds something else', async () => {
    const { joinCode, controls } = await openJoin();
    await tapButton('Scan QR code');
    await act(() => controls.scanQrCode('https://example.com/MENU24'));
    await screen.findByText('That isn’t a Giftwink code');
    await act(() => controls.scanQrCode(joinCode));
    expect(await screen.findByText('Who are you?')).toBeOnTheScreen();
  });

  it('offers only the typed field once the camera is denied', async () => {
    const { controls } = await openJoin();
    controls.setState({ permissionAnswers: { camera: 'denied', notifications: 'granted' } });
    await tapButton('Scan QR code');
    await screen.findByText(/The camera is off/);
    expect(screen.queryByText('Scan QR code')).not.toBeOnTheScreen();
  });

  it('opens a group that this phone is in already', async () => {
    const { claimName, joinCode } = await createMultiModeGroup();
    await renderApp((await claimName('Ben')).services);
    await tapButton('Join with code');
    await enterText('Join code', joinCode);
    expect(await screen.findByText('Ben (you)')).toBeOnTheScreen();
  });
});

describe('Claim', () => {
  it('leads to the photo and the wishes', async () => {
    await openClaim();
    await tapButton(/^Ben/);
    await tapButton('Yes, I’m Ben');
    expect(await screen.findByText('You’re in, Ben!')).toBeOnTheScreen();
  });

  it('refreshes the list after "Already claimed"', async () => {
    const { claimName } = await openClaim();
    await claimName('Ben');
    await tapButton(/^Ben/);
    await tapButton('Yes, I’m Ben');
    await screen.findByText(/^Already claimed/);
    await act(() => jest.advanceTimersByTimeAsync(100));
    expect(screen.queryByText('Ben')).not.toBeOnTheScreen();
  });

  it('waits for approval after "I’m not listed"', async () => {
    await openClaim();
    await tapButton('I’m not listed');
    await enterText('Your name', 'Zoe');
    await tapButton('Send request');
    expect(await screen.findByRole('button', { name: 'Withdraw request' })).toBeOnTheScreen();
  });

  it('takes no join request after the draw', async () => {
    const { joinCode, drawNames } = await openJoin();
    await drawNames();
    await enterText('Join code', joinCode);
    expect(await screen.findByRole('button', { name: 'Names have been drawn' })).toBeDisabled();
  });
});
