import { advanceClock } from '../../../test/advanceClock';
import { buildLineup, buildRoster, buildTeam } from '../../../test/builders';
import { startApplication } from '../../../test/startApplication';
import { selectGameHasFeature } from '../plans/tierRules';
import {
  lineupDeleted,
  lineupSaved,
  playerDeleted,
  teamDeleted,
  teamSaved,
} from '../records/recordsSlice';
import { resumeGame, startGame } from './gameCommands';
import { selectActiveGames, selectCurrentBatter, selectOpenedGame } from './gameSelectors';

const HOUR_MS = 60 * 60 * 1000;

async function startTestGame(entitlement) {
  const application = await startApplication({
    data: {
      teams: [buildTeam()],
      players: buildRoster(['Aria', 'Mason', 'Zoë']),
      lineups: [buildLineup({ playerIds: ['player-2', 'player-1'] })],
      entitlement,
    },
  });
  const setup = { teamId: 'team-1', lineupId: 'lineup-1', eventId: null, opponent: '', home: true };
  application.store.dispatch(startGame(setup));
  return application;
}

describe('an active game', () => {
  test('keeps its order when its saved lineup is edited', async () => {
    const { store } = await startTestGame();
    store.dispatch(lineupSaved({ lineup: buildLineup({ playerIds: ['player-3'] }) }));
    expect(selectOpenedGame(store.getState()).playerIds).toEqual(['player-2', 'player-1']);
  });

  test('keeps its order when its saved lineup is deleted', async () => {
    const { store } = await startTestGame();
    store.dispatch(lineupDeleted({ lineupId: 'lineup-1' }));
    expect(selectOpenedGame(store.getState())).toMatchObject({
      lineupId: null,
      playerIds: ['player-2', 'player-1'],
    });
  });

  test('moves to the next batter when the current one is deleted', async () => {
    const { store } = await startTestGame();
    store.dispatch(playerDeleted({ playerId: 'player-2' }));
    expect(selectCurrentBatter(store.getState()).firstName).toBe('Aria');
  });

  test('has no batter after all its players are deleted', async () => {
    const { store } = await startTestGame();
    store.dispatch(playerDeleted({ playerId: 'player-1' }));
    store.dispatch(playerDeleted({ playerId: 'player-2' }));
    expect(selectCurrentBatter(store.getState())).toBeNull();
  });

  test('is removed with its team', async () => {
    const { store } = await startTestGame();
    store.dispatch(teamDeleted({ teamId: 'team-1' }));
    expect(selectActiveGames(store.getState())).toEqual([]);
  });

  test('loses its half when the team changes to a sport without halves', async () => {
    const { store } = await startTestGame();
    store.dispatch(teamSaved({ team: buildTeam({ sport: 'hockey' }) }));
    expect(selectOpenedGame(store.getState()).half).toBe('none');
  });
});

describe('the tier of a game', () => {
  const buildExpiringPlan = () => ({
    trialGameUsed: true,
    expiresAt: new Date(Date.now() + HOUR_MS).toISOString(),
  });

  test('outlasts a plan that expires within 12 hours of the start', async () => {
    const { store } = await startTestGame(buildExpiringPlan());
    advanceClock(11 * HOUR_MS);
    expect(store.dispatch(resumeGame('team-1'))).toEqual({ restriction: null });
    expect(selectGameHasFeature(store.getState(), 'announcer')).toBe(true);
  });

  test('is checked like a new start when the game is resumed after 12 hours', async () => {
    const { store } = await startTestGame(buildExpiringPlan());
    advanceClock(13 * HOUR_MS);
    expect(store.dispatch(resumeGame('team-1'))).toEqual({ restriction: 'trialUsed' });
  });

  test('closes the game on foreground once it has expired', async () => {
    const { store, services } = await startTestGame({ tier: 'free' });
    advanceClock(13 * HOUR_MS);
    services.appLifecycle.emitEvent({ isForeground: true });
    expect(selectOpenedGame(store.getState())).toBeNull();
    expect(selectActiveGames(store.getState())).toHaveLength(1);
  });
});
