import { buildSampleData, buildSampleGame } from '../sampleData';

const TEAM_ROUTES = [{ name: 'Teams' }, { name: 'TeamDetail', params: { teamId: 'comets' } }];

function buildSetupScenario({ params, steps, ...dataOverrides } = {}) {
  return {
    data: buildSampleData(dataOverrides),
    routes: [...TEAM_ROUTES, { name: 'GameSetup', params: { teamId: 'comets', ...params } }],
    steps,
  };
}

function buildGameScenario({ game, steps, ...dataOverrides } = {}) {
  return {
    data: buildSampleData({ activeGames: [buildSampleGame(game)], ...dataOverrides }),
    steps,
  };
}

function buildResultScenario(gameId) {
  return {
    data: buildSampleData(),
    routes: [...TEAM_ROUTES, { name: 'GameResult', params: { gameId } }],
  };
}

export const gameScenarios = {
  'game-setup': buildSetupScenario({ params: { eventId: 'event-1' } }),
  'game-setup-checks': buildSetupScenario({ steps: [{ scrollTo: 'Move to the next player' }] }),
  'game-setup-trial': buildSetupScenario({ entitlement: { tier: 'free' } }),
  'game-setup-trial-used': buildSetupScenario({
    entitlement: { tier: 'free', trialGameUsed: true },
  }),
  'game-setup-no-players': buildSetupScenario({ players: [], lineups: [], games: [] }),
  'game-setup-second-start': buildSetupScenario({
    activeGames: [buildSampleGame()],
    steps: [{ press: 'Start' }],
  }),
  'game-mode-idle': buildGameScenario(),
  'game-mode-playing': buildGameScenario({
    steps: [{ press: 'Play' }, { waitForText: '0:13 left' }],
  }),
  'game-mode-team-music': buildGameScenario({ steps: [{ press: 'Pre-game' }] }),
  'game-mode-announcement-only': buildGameScenario({ game: { currentIndex: 3 } }),
  'game-mode-song-missing': buildGameScenario({ game: { currentIndex: 4 } }),
  'game-mode-nothing-to-play': buildGameScenario({
    game: { currentIndex: 3, tier: 'pro' },
    entitlement: { tier: 'pro' },
    steps: [{ press: 'Play' }],
  }),
  'game-mode-volleyball': buildGameScenario({
    game: {
      teamId: 'spikes',
      lineupId: null,
      playerIds: ['spikes-1', 'spikes-2'],
      opponent: '',
      half: 'none',
      usScore: 23,
      themScore: 19,
    },
  }),
  'game-mode-no-batter': buildGameScenario({ game: { playerIds: [], period: 20 } }),
  'game-mode-end-dialog': buildGameScenario({ steps: [{ press: 'End Game' }] }),
  'game-resume-needs-plan': buildGameScenario({
    game: { tier: 'free', isTrial: true, tierGrantedAt: new Date(0).toISOString() },
    entitlement: { tier: 'free' },
    steps: [{ press: 'Resume' }],
  }),
  'game-result-won': buildResultScenario('game-1'),
  'game-result-lost': buildResultScenario('game-3'),
  'game-history': {
    data: buildSampleData(),
    routes: [...TEAM_ROUTES, { name: 'GameHistory', params: { teamId: 'comets' } }],
  },
};
