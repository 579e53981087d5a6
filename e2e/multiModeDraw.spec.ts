import type { Page } from '@playwright/test';

import { confirmDraw, expectDrawnHeading } from './support/draw';
import { drawNames } from './support/groups';
import {
  addWish,
  chooseGroupOption,
  enterJoinCode,
  expect,
  expectText,
  createPhoneFetch,
  expectGroupRemoved,
  runWhileClosed,
  pickName,
  test,
} from './support/multiMode';
import { tapButton, tapSheetButton } from './support/phone';
import { openOwnGift } from './support/reveal';

function listDrawNotifications(page: Page) {
  return page.evaluate(() =>
    giftwinkDev.controls.getState().shownNotifications.filter(({ channel }) => channel === 'draws'),
  );
}

test('acceptance check 7: a second phone is notified that names are drawn', async ({
  page,
  server,
  openOrganizerGroup,
  launchMember,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup();
  const ben = await launchMember(joinCode, 'Ben');
  await launchMember(joinCode, 'Cleo');
  const sql = `SELECT 1 FROM participants WHERE group_id = $1 AND name = 'Ben' AND push_token <> ''`;
  await expect.poll(() => server.runQuery(sql, [groupId])).toHaveLength(1);
  await expectText(page, '3 of 3 joined');

  await confirmDraw(page);
  await expectDrawnHeading(page);

  await expect
    .poll(() => listDrawNotifications(ben))
    .toMatchObject([{ title: 'Names have been drawn', groupId }]);
  expect(JSON.stringify(await listDrawNotifications(ben))).not.toMatch(/Ana|Cleo/);
  await expectText(ben, 'Your match is ready');
});

test('a member who denied notifications gets the banner on the next launch', async ({
  page,
  openOrganizerGroup,
  launchPhone,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup();
  const ben = await launchPhone();
  await ben.evaluate(() =>
    giftwinkDev.controls.setState({
      permissionAnswers: { camera: 'denied', notifications: 'denied' },
    }),
  );
  await enterJoinCode(ben, joinCode);
  await pickName(ben, 'Ben');
  await expectText(ben, 'You’re in, Ben!');

  await runWhileClosed(ben, () => drawNames(page, groupId));

  await expect(ben.getByRole('alert').filter({ hasText: 'Names have been drawn' })).toBeVisible();
  expect(await listDrawNotifications(ben)).toEqual([]);
});

test('acceptance check 8: only the giver sees a wish, and a third phone cannot read it', async ({
  page,
  server,
  openOrganizerGroup,
  launchMember,
}) => {
  const wish = 'A teapot shaped like a fox';
  const { groupId, joinCode } = await openOrganizerGroup();
  const ben = await launchMember(joinCode, 'Ben');
  const cleo = await launchMember(joinCode, 'Cleo');
  await tapButton(ben, 'Write my wishes');
  await addWish(ben, wish);
  const sql = 'SELECT id FROM participants WHERE group_id = $1 AND $2 = ANY (wish_items)';
  const findOwners = () => server.runQuery<{ id: string }>(sql, [groupId, wish]);
  await expect.poll(findOwners).toHaveLength(1);
  await drawNames(page, groupId);

  const receiverNames = [await openOwnGift(page), await openOwnGift(cleo)];

  expect(receiverNames.filter((name) => name === 'Ben')).toHaveLength(1);
  const [giver, thirdPhone] = receiverNames[0] === 'Ben' ? [page, cleo] : [cleo, page];
  await expectText(giver, wish);
  expect(await thirdPhone.content()).not.toContain(wish);
  const fetchAsThirdPhone = await createPhoneFetch(thirdPhone);
  const wishListUrl = `${server.url}/participants/${(await findOwners())[0]?.id}/wishlist`;
  expect((await fetchAsThirdPhone(wishListUrl)).status).toBe(403);
  for (const path of [`/groups/${groupId}`, `/groups/${groupId}/assignment`]) {
    const response = await fetchAsThirdPhone(server.url + path);
    expect([response.status, (await response.text()).includes(wish)]).toEqual([200, false]);
  }
});

test('a latecomer claims a name after "Draw anyway" and opens their gift', async ({
  page,
  openOrganizerGroup,
  launchPhone,
}) => {
  const { joinCode } = await openOrganizerGroup();
  await tapButton(page, 'Draw names');
  await tapSheetButton(page, 'Draw anyway');
  await expectDrawnHeading(page);
  const cleo = await launchPhone();

  await enterJoinCode(cleo, joinCode);
  await pickName(cleo, 'Cleo');
  await tapButton(cleo, 'Later');

  expect(['Ana', 'Ben']).toContain(await openOwnGift(cleo));
});

test('a redraw clears "seen", notifies again and shows the new match', async ({
  page,
  server,
  openOrganizerGroup,
  launchMember,
}) => {
  const { groupId, joinCode } = await openOrganizerGroup({ names: ['Ben', 'Cleo', 'Dev', 'Elif'] });
  const ben = await launchMember(joinCode, 'Ben');
  await drawNames(page, groupId);
  await openOwnGift(ben);
  await tapButton(ben, 'Hide and close');
  await expect(page.getByTestId('participant-Ben')).toContainText('Seen');

  await chooseGroupOption(page, 'Redraw');
  await tapSheetButton(page, 'Redraw');

  await expectText(ben, 'Names were redrawn');
  await expect
    .poll(async () => (await listDrawNotifications(ben)).map(({ title }) => title))
    .toEqual(['Names have been drawn', 'Names have been drawn again']);
  const fetchAsBen = await createPhoneFetch(ben);
  const response = await fetchAsBen(`${server.url}/groups/${groupId}/assignment`);
  expect(await openOwnGift(ben)).toBe((await response.json()).receiver.name);
});

test('a draw whose response is lost is stored once', async ({
  page,
  server,
  openOrganizerGroup,
}) => {
  const { groupId } = await openOrganizerGroup();
  const drawIds: string[] = [];
  await page.route(`${server.url}/groups/*/draw`, async (route) => {
    const response = await route.fetch();
    drawIds.push((await response.json()).drawId);
    await (drawIds.length === 1 ? route.abort() : route.fulfill({ response }));
  });

  await tapButton(page, 'Draw names');
  await tapSheetButton(page, 'Draw anyway');
  await expectDrawnHeading(page);

  const [group] = await server.runQuery<{ draw_id: string }>(
    'SELECT draw_id FROM groups WHERE id = $1',
    [groupId],
  );
  expect(drawIds).toEqual([group?.draw_id, group?.draw_id]);
});

test('a deleted group is removed from the phones of its members', async ({
  page,
  openOrganizerGroup,
  launchMember,
}) => {
  const { joinCode } = await openOrganizerGroup();
  const ben = await launchMember(joinCode, 'Ben');

  await chooseGroupOption(page, 'Delete group');
  await tapSheetButton(page, 'Delete group');

  await expectText(ben, 'This group is gone');
  await tapButton(ben, 'Back to my groups');
  await expectGroupRemoved(ben);
});
