import { screen, waitFor } from '@testing-library/react-native';
import { addDays } from 'date-fns/addDays';

import { type GroupSeed, seedGroup } from '../../dev/seedGroup';
import { createInMemoryServer } from '../../dev/server/createInMemoryServer';
import { createTestServices } from '../../test/createTestServices';
import { createMultiModeGroup } from '../../test/groups/multiMode';
import { mockAppState } from '../../test/mockAppState';
import { renderApp, tapButton } from '../../test/renderApp';

const NAMES = ['Ana', 'Ben', 'Chloé'];

const setAppState = mockAppState();

beforeEach(() => jest.useFakeTimers());

it('lists the soonest exchange first and a past one last', async () => {
  const services = createTestServices();
  await seedGroup(services, { name: 'Past', daysUntilExchange: 0 });
  await seedGroup(services, { name: 'Later', daysUntilExchange: 22 });
  await seedGroup(services, { name: 'Sooner', daysUntilExchange: 7 });
  services.controls.setNow(addDays(new Date(), 2).toISOString());
  await renderApp(services);

  const cards = await screen.findAllByRole('button', { name: /Add names$/ });
  expect(cards.map((card) => card.props.accessibilityLabel)).toEqual([
    expect.stringMatching(/^Sooner, 5 days until/),
    expect.stringMatching(/^Later, 20 days until/),
    expect.stringMatching(/^Past, 2 days ago/),
  ]);
});

it.each<[string, GroupSeed]>([
  ['Add names', { names: ['Ana'] }],
  ['Check exclusions', { names: NAMES, households: [['Ana', 'Ben']] }],
  ['Ready to draw', { names: NAMES }],
  ['1 of 3 seen', { names: NAMES, isDrawn: true, seenNames: ['Ana'] }],
  ['Everyone has seen', { names: NAMES, isDrawn: true, seenNames: NAMES }],
  ['1 of 4 joined', { mode: 'multi', organizerName: 'Dev', names: NAMES }],
  ['Your match is ready', { mode: 'multi', organizerName: 'Dev', names: NAMES, isDrawn: true }],
  ['Names drawn', { mode: 'multi', names: NAMES, isDrawn: true }],
])('shows the badge %j', async (expectedBadge, seed) => {
  const services = createTestServices({ server: createInMemoryServer() });
  await seedGroup(services, seed);
  await renderApp(services);
  expect(await screen.findByText(expectedBadge)).toBeOnTheScreen();
});

it('shows a pending join request to the phone that sent it', async () => {
  const { requestToJoin } = await createMultiModeGroup();
  await renderApp((await requestToJoin('Zoe')).services);
  expect(await screen.findByText('Waiting for approval')).toBeOnTheScreen();
});

it('removes a group that has expired when the app returns to the foreground', async () => {
  const services = createTestServices();
  await seedGroup(services, { name: 'Cousins', daysUntilExchange: 1 });
  await renderApp(services);
  await screen.findByText('Cousins');

  services.controls.setNow(addDays(new Date(), 10).toISOString());
  await setAppState('active');
  await waitFor(() => expect(screen.queryByText('Cousins')).not.toBeOnTheScreen());
});

it('offers a retry after a failed read', async () => {
  const services = createTestServices();
  await seedGroup(services, { name: 'Cousins' });
  services.controls.setState({ databaseFault: { statements: 'reads', effect: 'fail' } });
  await renderApp(services);
  await screen.findByText('Couldn’t load your groups');

  services.controls.setState({ databaseFault: null });
  await tapButton('Try again');
  expect(await screen.findByText('Cousins')).toBeOnTheScreen();
});
