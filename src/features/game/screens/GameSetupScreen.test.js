import { screen } from '@testing-library/react-native';

import {
  buildActiveGame,
  buildClip,
  buildEvent,
  buildFinishedGame,
  buildLineup,
  buildRoster,
  buildTeam,
} from '../../../../test/builders';
import { restartApp } from '../../../../test/gameSupport';
import { pressControl, renderApp, typeText } from '../../../../test/renderApp';
import { chooseSong } from '../../../../test/rosterSupport';
import { selectFinishedGame } from '../../records/recordSelectors';
import { selectOpenedGame } from '../gameSelectors';
import { selectAutoAdvance } from '../settingsSlice';

function renderSetup({ eventId, ...data } = {}) {
  return renderApp({
    data: { teams: [buildTeam()], players: buildRoster(['Aria', 'Mason']), ...data },
    routes: [{ name: 'Teams' }, { name: 'GameSetup', params: { teamId: 'team-1', eventId } }],
  });
}

test('starts in roster order with one tap when the team has no lineup', async () => {
  const { store } = await renderSetup();
  await pressControl('Start');
  expect(selectOpenedGame(store.getState()).playerIds).toEqual(['player-1', 'player-2']);
});

test('preselects the lineup that was used last', async () => {
  await renderSetup({
    lineups: [buildLineup(), buildLineup({ id: 'lineup-2', name: 'Playoffs' })],
    games: [buildFinishedGame({ lineupId: 'lineup-2' })],
  });
  expect(screen.getByRole('radio', { name: 'Playoffs' })).toBeChecked();
});

test('preselects roster order when it was used last', async () => {
  await renderSetup({ lineups: [buildLineup()], games: [buildFinishedGame({ lineupId: null })] });
  expect(screen.getByRole('radio', { name: 'Roster order' })).toBeChecked();
});

test('selects a lineup that was created after the last game', async () => {
  await renderSetup({
    lineups: [buildLineup()],
    games: [buildFinishedGame({ lineupId: 'lineup-1' })],
  });
  await pressControl('New lineup');
  await pressControl('Save lineup');
  expect(screen.getByRole('radio', { name: 'Lineup 2' })).toBeChecked();
});

test('says that the game needs a plan once the trial is used', async () => {
  await renderSetup({ entitlement: { tier: 'free', trialGameUsed: true } });
  expect(screen.getByText('This game needs a plan')).toBeOnTheScreen();
});

test('opens from Start Game with the event of the current day', async () => {
  const events = [buildEvent({ opponent: 'Storm', startsAt: new Date().toISOString() })];
  await renderApp({ data: { teams: [buildTeam()], players: buildRoster(['Aria']), events } });
  await pressControl(/^Comets/);
  await pressControl('Start Game');
  expect(screen.getByLabelText('Opponent')).toHaveDisplayValue('Storm');
});

test('takes the opponent and the side from a schedule event', async () => {
  const event = buildEvent({ opponent: 'Storm', home: false });
  const { store } = await renderSetup({ events: [event], eventId: event.id });
  await pressControl('Start');
  expect(selectOpenedGame(store.getState())).toMatchObject({
    eventId: event.id,
    opponent: 'Storm',
    home: false,
  });
});

test('names the limit for an opponent over 40 characters', async () => {
  await renderSetup();
  await typeText('Opponent', 'x'.repeat(41));
  await pressControl('Start');
  expect(screen.getByText('Use 40 characters or fewer.')).toBeOnTheScreen();
});

test('gives a listed player a song without leaving the setup', async () => {
  const [aria, mason] = buildRoster(['Aria', 'Mason']);
  await renderSetup({ players: [{ ...aria, clipId: 'clip-1' }, mason], clips: [buildClip()] });

  await pressControl('Mason: No song yet. Choose a song');
  await chooseSong('Thunder Alley');

  expect(screen.getByText('Everyone’s ready')).toBeOnTheScreen();
});

test('speaks during the sound check', async () => {
  const { services } = await renderSetup();
  await pressControl('Play sound check');
  expect(services.textToSpeech.getAudibleText()).toMatch(/^Sound check/);
});

test('remembers the auto-advance switch after a restart', async () => {
  const application = await renderSetup();
  await pressControl('Move to the next player', 'switch');
  const { store } = await restartApp(application);
  expect(selectAutoAdvance(store.getState())).toBe(true);
});

test('offers no Start to a team without players', async () => {
  await renderSetup({ players: [] });
  expect(screen.getByText('Add a player first')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Start' })).toBeNull();
});

describe('with an active game', () => {
  const activeGames = [buildActiveGame({ usScore: 4 })];

  test('can resume it', async () => {
    await renderSetup({ activeGames });
    await pressControl('Start');
    await pressControl('Resume that game');
    expect(screen.getByLabelText('Comets 4')).toBeOnTheScreen();
  });

  test('can save it as final and start another', async () => {
    const { store } = await renderSetup({ activeGames });
    await pressControl('Start');
    await pressControl('End it and start new');
    expect(selectFinishedGame(store.getState(), 'active-game-1').usScore).toBe(4);
    expect(screen.getByLabelText('Comets 0')).toBeOnTheScreen();
  });
});
