import { buildEvent, buildFinishedGame, buildTeam } from '../../../test/builders';
import { startApplication } from '../../../test/startApplication';
import { selectNextEvent } from './scheduleSelectors';

const EVENTS = [
  buildEvent({ id: 'later', startsAt: '2099-04-24T09:00:00Z' }),
  buildEvent({ id: 'earlier', startsAt: '2099-04-17T09:00:00Z' }),
  buildEvent({ id: 'past', startsAt: '2020-04-17T09:00:00Z' }),
];

async function findNextEvent(data) {
  const { store } = await startApplication({
    data: { teams: [buildTeam()], events: EVENTS, ...data },
  });
  return selectNextEvent(store.getState(), 'team-1');
}

test('selectNextEvent returns the earliest upcoming event', async () => {
  expect((await findNextEvent()).id).toBe('earlier');
});

test('selectNextEvent skips a played event', async () => {
  const event = await findNextEvent({ games: [buildFinishedGame({ eventId: 'earlier' })] });
  expect(event.id).toBe('later');
});

test('selectNextEvent returns null on the free tier', async () => {
  expect(await findNextEvent({ entitlement: { tier: 'free' } })).toBeNull();
});
