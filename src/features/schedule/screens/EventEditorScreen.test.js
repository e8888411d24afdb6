import { screen } from '@testing-library/react-native';

import { buildEvent, buildTeam } from '../../../../test/builders';
import { pressControl, renderApp, typeText } from '../../../../test/renderApp';
import { selectTeamEvents } from '../../records/recordSelectors';

const EVENT = buildEvent({ location: 'Miller Park' });

/** Opens the editor on `event`, or on a new event if it is null. Returns `getEvents()`. */
async function renderEditor(event, data) {
  const params = { teamId: 'team-1', eventId: event?.id };
  const { store } = await renderApp({
    data: { teams: [buildTeam()], events: event ? [event] : [], ...data },
    routes: [{ name: 'Teams' }, { name: 'EventEditor', params }],
  });
  return () => selectTeamEvents(store.getState(), 'team-1');
}

async function pickStartTime(dateText, timeText) {
  await pressControl(/^Date:/);
  await typeText('date picker', dateText);
  await pressControl(/^Time:/);
  await typeText('time picker', timeText);
}

test('saves every field of a new event, in local time', async () => {
  const getEvents = await renderEditor(null);

  await pickStartTime('2099-04-20', '17:30');
  await typeText('Opponent', '  Storm ');
  await typeText('Location', 'North  Field 2');
  await pressControl('Away', 'radio');
  await pressControl('Save');

  expect(getEvents()).toEqual([
    {
      id: expect.any(String),
      teamId: 'team-1',
      startsAt: new Date('2099-04-20T17:30').toISOString(),
      opponent: 'Storm',
      location: 'North Field 2',
      home: false,
    },
  ]);
});

test('Save and add another starts the next event one week later', async () => {
  const getEvents = await renderEditor(null);
  await pickStartTime('2099-04-20', '17:30');
  await typeText('Opponent', 'Storm');

  await pressControl('Save and add another');
  await typeText('Opponent', 'Bandits');
  await pressControl('Save');

  expect(getEvents()).toMatchObject([
    { opponent: 'Storm' },
    { opponent: 'Bandits', startsAt: new Date('2099-04-27T17:30').toISOString() },
  ]);
});

test('stores a cleared location as null in the same event', async () => {
  const getEvents = await renderEditor(EVENT);

  await typeText('Location', ' ');
  await pressControl('Save');

  expect(getEvents()).toEqual([{ ...EVENT, location: null }]);
});

test.each([
  ['Opponent', ' ', /^Enter the opponent/],
  ['Opponent', 'x'.repeat(41), 'Use 40 characters or fewer.'],
  ['Location', 'x'.repeat(61), 'Use 60 characters or fewer.'],
])('rejects the %s %p', async (label, text, expectedMessage) => {
  const getEvents = await renderEditor(EVENT);

  await typeText(label, text);
  await pressControl('Save');

  expect(screen.getByRole('alert')).toHaveTextContent(expectedMessage);
  expect(getEvents()).toEqual([EVENT]);
});

test('asks before discarding a changed start time', async () => {
  await renderEditor(EVENT);
  await pickStartTime('2099-04-20', '17:30');

  await pressControl('Go back');

  expect(screen.getByText('Discard changes?')).toBeOnTheScreen();
});

test('deletes the event after confirmation', async () => {
  const getEvents = await renderEditor(EVENT);

  await pressControl('Delete game');
  await pressControl('Delete');

  expect(getEvents()).toEqual([]);
});

test('Save opens Plans and changes nothing on the free tier', async () => {
  const getEvents = await renderEditor(EVENT, { entitlement: { tier: 'free' } });

  await typeText('Opponent', 'Storm');
  await pressControl('Save');

  expect(screen.getByRole('heading', { name: 'Plans' })).toBeOnTheScreen();
  expect(getEvents()).toEqual([EVENT]);
});
