import { buildActiveGame, buildPlayer, buildTeam } from '../../../test/builders';
import { startApplication } from '../../../test/startApplication';
import { startPlaybackGame } from '../../../test/startPlaybackGame';
import { gameOpened } from '../game/activeGamesSlice';
import { playTeamMusic } from '../game/transport/transportCommands';
import { selectWatchScreen } from './watchScreen';

jest.useFakeTimers();

const ARIA = buildPlayer();
const MASON = buildPlayer({ id: 'player-2', firstName: 'Mason', lastName: 'Okafor', jersey: 12 });

async function loadWatchScreen({ sport = 'baseball', players = [ARIA, MASON], game, entitlement }) {
  const activeGame = buildActiveGame({ playerIds: players.map(player => player.id), ...game });
  const { store } = await startApplication({
    data: { teams: [buildTeam({ sport })], players, activeGames: [activeGame], entitlement },
  });
  return selectWatchScreen(store.getState());
}

describe('game', () => {
  test('has display-ready text for the current and the next batter', async () => {
    expect(await loadWatchScreen({})).toEqual({
      notice: null,
      game: {
        batterKey: 'active-game-1:player-1',
        batterLabel: 'AT BAT · #7',
        batterName: 'Aria Delgado',
        nextBatterText: 'On Deck: #12 Mason',
        isIntroPlaying: false,
        teamMusic: null,
      },
    });
  });

  test('uses the labels of the sport', async () => {
    const { game } = await loadWatchScreen({ sport: 'volleyball' });

    expect(game).toMatchObject({
      batterLabel: 'SERVING · #7',
      nextBatterText: 'Up Next: #12 Mason',
    });
  });

  test.each([
    [null, 'AT BAT', 'On Deck: Mason'],
    [0, 'AT BAT · #0', 'On Deck: #0 Mason'],
  ])('formats jersey %s', async (jersey, batterLabel, nextBatterText) => {
    const players = [ARIA, MASON].map(player => ({ ...player, jersey }));

    const { game } = await loadWatchScreen({ players });

    expect(game).toMatchObject({ batterLabel, nextBatterText });
  });

  test('has no nextBatterText for a lineup of one', async () => {
    const { game } = await loadWatchScreen({ players: [ARIA] });

    expect(game.nextBatterText).toBeNull();
  });

  test('follows the game that was opened last', async () => {
    const { store } = await startApplication({
      data: {
        teams: [buildTeam(), buildTeam({ id: 'team-2' })],
        players: [ARIA, { ...MASON, teamId: 'team-2' }],
        activeGames: [
          buildActiveGame({ id: 'active-game-2', teamId: 'team-2', playerIds: [MASON.id] }),
          buildActiveGame(),
        ],
      },
    });

    store.dispatch(gameOpened({ teamId: 'team-2' }));

    expect(selectWatchScreen(store.getState()).game.batterName).toBe('Mason Okafor');
  });
});

describe('teamMusic', () => {
  test('names the song that is playing', async () => {
    const { store, dispatchAndWait } = await startPlaybackGame();

    await dispatchAndWait(playTeamMusic('preGame'));

    expect(selectWatchScreen(store.getState()).game.teamMusic).toEqual({
      label: 'Now playing',
      title: 'Song pre-game',
    });
  });

  test('is labeled as paused after an interruption', async () => {
    const { store, dispatchAndWait, backgroundAudio } = await startPlaybackGame();
    await dispatchAndWait(playTeamMusic('preGame'));

    await backgroundAudio.interruptAudio();

    expect(selectWatchScreen(store.getState()).game.teamMusic.label).toBe('Paused');
  });
});

describe('notice', () => {
  test('asks for a game when none is opened', async () => {
    const { store } = await startApplication();

    expect(selectWatchScreen(store.getState())).toMatchObject({
      notice: { title: 'Start a game on your phone' },
      game: null,
    });
  });

  test('names the required plan when the tier has no watch control', async () => {
    const screen = await loadWatchScreen({ game: { tier: 'free' }, entitlement: { tier: 'free' } });

    expect(screen).toMatchObject({ notice: { title: 'Watch control needs Pro' }, game: null });
  });

  test('is absent when the plan lapses during the game', async () => {
    const screen = await loadWatchScreen({ game: { tier: 'pro' }, entitlement: { tier: 'free' } });

    expect(screen.notice).toBeNull();
  });

  test('points to the lineup when every player is benched', async () => {
    const screen = await loadWatchScreen({ game: { benchedPlayerIds: [ARIA.id, MASON.id] } });

    expect(screen).toMatchObject({ notice: { title: 'Nobody’s up' }, game: null });
  });
});
