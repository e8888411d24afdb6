import { screen } from '@testing-library/react-native';

import { FakeBilling } from '../../../../dev/FakeBilling';
import { advanceClock } from '../../../../test/advanceClock';
import {
  DAY_MS,
  buildEvent,
  buildFinishedGame,
  buildPlayer,
  buildTeam,
} from '../../../../test/builders';
import { performAction, pressControl, renderApp, typeText } from '../../../../test/renderApp';

const FREE_TIER = { entitlement: { tier: 'free' } };

function renderSchedule(data, services) {
  const routes = [{ name: 'TeamDetail', params: { teamId: 'team-1', screen: 'Schedule' } }];
  return renderApp({
    data: { teams: [buildTeam()], players: [buildPlayer()], ...data },
    routes,
    services,
  });
}

test('lists an event after it is added', async () => {
  await renderSchedule();

  await pressControl('Add game');
  await typeText('Opponent', 'Storm');
  await pressControl('Save');

  expect(screen.getByRole('button', { name: /^vs Storm/ })).toBeOnTheScreen();
});

test('an event opens Game Setup pre-filled', async () => {
  await renderSchedule({ events: [buildEvent({ home: false })] });

  await pressControl(/^at Hawks/);

  expect(screen.getByLabelText(/^Opponent/)).toHaveDisplayValue('Hawks');
  expect(screen.getByRole('radio', { name: 'Away' })).toBeChecked();
});

test('the edit button opens the Event Editor', async () => {
  await renderSchedule({ events: [buildEvent({ location: 'Miller Park' })] });

  await pressControl(/^Edit vs Hawks/);

  expect(screen.getByLabelText('Location')).toHaveDisplayValue('Miller Park');
});

test('shows the result on a played event', async () => {
  const game = buildFinishedGame({ eventId: 'event-1', usScore: 8, themScore: 6 });

  await renderSchedule({ events: [buildEvent()], games: [game] });

  expect(screen.getByRole('button', { name: /^vs Hawks.*Won 8–6$/ })).toBeOnTheScreen();
});

test('moves an elapsed event to Past when the app resumes', async () => {
  const { services } = await renderSchedule({ events: [buildEvent()] });

  advanceClock(2 * DAY_MS);
  await performAction(() => services.appLifecycle.emitEvent({ isForeground: true }));

  expect(screen.getByRole('heading', { name: 'Past' })).toBeOnTheScreen();
});

test('the lock on the free tier leads to Plans', async () => {
  await renderSchedule({ ...FREE_TIER, events: [buildEvent()] });

  await pressControl('See plans');

  expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
});

test('the lock asks for confirmation, not a purchase, while a paid plan is unconfirmed', async () => {
  await renderSchedule(
    { entitlement: { tier: 'pro', checkedAt: '2020-01-01T00:00:00Z' } },
    { billing: new FakeBilling({ outcome: 'unavailable' }) },
  );

  expect(screen.getByRole('heading', { name: /to confirm your plan$/ })).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'See plans' })).toBeNull();
});

test.each([
  ['locked', FREE_TIER],
  ['empty', {}],
  ['populated', { events: [buildEvent()] }],
])('links to past results while %s', async (title, data) => {
  await renderSchedule({ games: [buildFinishedGame()], ...data });

  expect(screen.getByRole('button', { name: 'Past results' })).toBeOnTheScreen();
});
