import { act, screen, userEvent, waitFor } from '@testing-library/react-native';
import { AccessibilityInfo, BackHandler } from 'react-native';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';

import { getRepositories } from '@/lib/groups/getRepositories';

import type { GroupSeed } from '../../dev/seedGroup';
import { createMultiModeGroup, delayNextResponse } from '../../test/groups/multiMode';
import { mockAppState } from '../../test/mockAppState';
import { renderApp, tapButton } from '../../test/renderApp';
import {
  findGift,
  openGift,
  openPassThePhone,
  queryMatchCard,
  startReveal,
} from '../../test/revealSteps';

const NAMES = ['Ana', 'Ben', 'Cleo'];
const LINKED_WISH = 'Socks https://shop.example/socks';

const setAppState = mockAppState();

describe('on a shared phone', () => {
  /** Opens Ana's wrapped gift. Each person has one wish, which contains their name. */
  async function startAnasReveal(seed: GroupSeed = {}) {
    const wishes = Object.fromEntries(NAMES.map((name) => [name, [`Wish of ${name}`]]));
    const phone = await openPassThePhone({ names: NAMES, wishes, ...seed });
    const { receiver } = await phone.groups.getMatch(
      phone.group.id,
      phone.group.participants[0]!.id,
    );
    await startReveal('Ana');
    const isSeen = async () => (await phone.loadGroup()).participants[0]!.seen;
    return { ...phone, receiver, isSeen };
  }

  it('shows the receiver and only their wishes once the hold completes', async () => {
    const { receiver } = await startAnasReveal();
    await act(async () => fireGestureHandler(getByGestureTestId('giftHold')));
    expect(
      await screen.findByRole('heading', { name: `Ana, you’re giving to ${receiver.name}` }),
    ).toBeOnTheScreen();
    expect(screen.getByText(/^Wish of /)).toHaveTextContent(`Wish of ${receiver.name}`);
  });

  it('keeps the match out of the view tree while the gift is wrapped', async () => {
    const { isSeen } = await startAnasReveal();
    expect(screen.queryByText(/giving to|Wish of/, { includeHiddenElements: true })).toBeNull();
    expect(await isSeen()).toBe(false);
  });

  it('removes the card and ticks the name on back navigation', async () => {
    const addBackListener = jest.spyOn(BackHandler, 'addEventListener');
    await startAnasReveal();
    await openGift();
    const [, pressBack] = addBackListener.mock.lastCall!;
    await act(async () => pressBack({ type: 'hardwareBackPress', timeStamp: 0 }));
    expect(await screen.findByRole('button', { name: 'Ana, seen' })).toBeOnTheScreen();
    expect(queryMatchCard()).toBeNull();
  });

  it('moves the screen reader’s focus to the card after the "Open gift" action', async () => {
    const sendEvent = jest.spyOn(AccessibilityInfo, 'sendAccessibilityEvent').mockClear();
    await startAnasReveal();
    await openGift();
    await waitFor(() => expect(sendEvent).toHaveBeenCalledWith(expect.anything(), 'focus'), {
      timeout: 10_000,
    });
    expect(screen.queryByRole('button', { name: 'Open gift' })).toBeNull();
  });

  it('covers the card on "Hide and pass on" and ticks the name', async () => {
    await startAnasReveal();
    await openGift();
    await tapButton('Hide and pass on');
    expect(screen.getByText(/Still to go: Ben and Cleo/)).toBeOnTheScreen();
    expect(queryMatchCard()).toBeNull();
    await tapButton('Next person');
    expect(await screen.findByRole('button', { name: 'Ana, seen' })).toBeOnTheScreen();
  });

  it.each(['inactive', 'background'] as const)(
    'covers the card, and keeps it covered, when the app becomes %s',
    async (state) => {
      const { isSeen } = await startAnasReveal();
      await openGift();
      await setAppState(state);
      expect(queryMatchCard()).toBeNull();
      await setAppState('active');
      expect(screen.getByText('Your secret is safe')).toBeOnTheScreen();
      expect(await isSeen()).toBe(true);
    },
  );

  it('keeps a wrapped gift, and its name unticked, when the app goes to the background', async () => {
    const { isSeen } = await startAnasReveal();
    await setAppState('background');
    await setAppState('active');
    expect(await findGift()).toBeOnTheScreen();
    expect(await isSeen()).toBe(false);
  });

  it('removes the card when a notification opens another screen', async () => {
    const { services, group, isSeen } = await startAnasReveal();
    await openGift();
    await act(async () => services.controls.setState({ tappedGroupId: group.id }));
    await waitFor(() => expect(queryMatchCard()).toBeNull());
    expect(await isSeen()).toBe(true);
  });

  it('protects the screen from before the card appears until the reveal closes', async () => {
    const { services } = await startAnasReveal();
    expect(services.controls.getState().screenProtectionCount).toBe(1);
    await openGift();
    expect(services.controls.getState().screenProtectionCount).toBe(1);
    await tapButton('Hide and pass on');
    await tapButton('Next person');
    await waitFor(() => expect(services.controls.getState().screenProtectionCount).toBe(0));
  });

  it('shows a link as plain text', async () => {
    await startAnasReveal({ wishes: { Ben: [LINKED_WISH], Cleo: [LINKED_WISH] } });
    await openGift();
    expect(screen.getByText(LINKED_WISH)).toBeOnTheScreen();
    expect(screen.queryByRole('link')).toBeNull();
  });

  it('says that the receiver has no wishes', async () => {
    await startAnasReveal({ wishes: {} });
    await openGift();
    expect(screen.getByText(/^No wishes yet/)).toBeOnTheScreen();
  });

  it('keeps the card and reports it if "seen" cannot be stored', async () => {
    const { services } = await startAnasReveal();
    services.controls.setState({ databaseFault: { statements: 'writes', effect: 'fail' } });
    await openGift();
    expect(await screen.findByText(/couldn’t be ticked as seen/)).toBeOnTheScreen();
    expect(queryMatchCard()).not.toBeNull();
  });
});

describe('on a member’s own phone', () => {
  /** Renders Ben's phone at the Group view of a drawn group in which Ana and Cleo wish for a link. */
  async function openBensGroup() {
    const group = await createMultiModeGroup();
    const phone = await group.claimName('Ben');
    const owners = [
      [group.organizer, group.ids.Ana],
      [await group.claimName('Cleo'), group.ids.Cleo],
    ] as const;
    for (const [owner, participantId] of owners) {
      await owner.groups.saveWishList(group.groupId, participantId, {
        items: [LINKED_WISH],
        draft: '',
      });
      await owner.sync.syncGroups();
    }
    await group.drawNames();
    await phone.sync.syncGroups();
    await renderApp(phone.services);
    await tapButton(/^Book club, /);
    const syncPhone = () => act(() => getRepositories(phone.services).sync.syncGroups());
    return { ...group, phone, controls: phone.services.controls, syncPhone };
  }

  async function openBensCard() {
    const group = await openBensGroup();
    await tapButton('Open my gift');
    await openGift();
    return group;
  }

  it('opens a wish’s link', async () => {
    const { controls } = await openBensCard();
    await userEvent.press(screen.getByRole('link', { name: 'Open shop.example' }));
    await waitFor(() =>
      expect(controls.getState().openedUrls).toEqual(['https://shop.example/socks']),
    );
  });

  it('reports a link that cannot be opened', async () => {
    const { phone } = await openBensCard();
    jest
      .spyOn(phone.services.systemLinks, 'openUrl')
      .mockRejectedValue(new Error('No activity handles the URL'));
    await userEvent.press(screen.getByRole('link'));
    expect(await screen.findByText('That link couldn’t be opened.')).toBeOnTheScreen();
  });

  it('wraps the gift again when the app becomes inactive', async () => {
    await openBensCard();
    await setAppState('inactive');
    expect(queryMatchCard()).toBeNull();
    expect(await findGift()).toBeOnTheScreen();
  });

  it('replaces the card with a new gift after a redraw', async () => {
    const { drawNames, syncPhone } = await openBensCard();
    await act(drawNames);
    await syncPhone();
    expect(await screen.findByText('Names were drawn again')).toBeOnTheScreen();
    expect(queryMatchCard()).toBeNull();
  });

  it('removes the card when the organizer releases the name', async () => {
    const { organizer, groupId, ids, syncPhone } = await openBensCard();
    await act(() => organizer.memberships.releaseName(groupId, ids.Ben, 'wrongPerson'));
    await syncPhone();
    expect(await screen.findByText(/no longer belongs to this phone/)).toBeOnTheScreen();
    expect(queryMatchCard()).toBeNull();
  });

  it('disables the gift until the match has loaded', async () => {
    const { phone } = await openBensGroup();
    const { resume } = delayNextResponse(phone, /assignment/);
    await tapButton('Open my gift');
    expect(await screen.findByText('Wrapping your gift…')).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Open gift' })).toBeDisabled();
    resume();
    expect(await findGift()).toBeOnTheScreen();
  });

  it('needs a connection for the first reveal, and retries', async () => {
    const { controls } = await openBensGroup();
    await act(async () => controls.setOnline(false));
    await tapButton('Open my gift');
    expect(await screen.findByText(/^Connection needed/)).toBeOnTheScreen();
    await act(async () => controls.setOnline(true));
    await tapButton('Try again');
    expect(await findGift()).toBeOnTheScreen();
  });

  it('reveals again offline, and says that wishes may be missing', async () => {
    const { controls } = await openBensCard();
    await tapButton('Hide and close');
    await act(async () => controls.setOnline(false));
    await tapButton('Open my gift again');
    await openGift();
    expect(screen.getByText(/newer wishes may be missing/)).toBeOnTheScreen();
  });
});
