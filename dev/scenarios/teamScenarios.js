import { buildTeam } from '../../test/builders';
import { buildSampleData, buildSampleGame } from '../sampleData';

const sampleData = buildSampleData();
const lapsedData = buildSampleData({ entitlement: { tier: 'free', trialGameUsed: true } });

const TEAMS_ROUTE = { name: 'Teams' };
const NEW_TEAM_ROUTES = [TEAMS_ROUTE, { name: 'TeamEditor' }];
const buildDetailRoutes = teamId => [TEAMS_ROUTE, { name: 'TeamDetail', params: { teamId } }];
const buildEditorRoutes = teamId => [
  ...buildDetailRoutes(teamId),
  { name: 'TeamEditor', params: { teamId } },
];

export const teamScenarios = {
  'teams-empty': { data: {} },
  'teams-list': { data: sampleData },
  'teams-live-game': {
    data: buildSampleData({ activeGames: [buildSampleGame()] }),
    routes: [TEAMS_ROUTE],
  },
  'teams-read-only': { data: lapsedData },

  'team-detail-roster': { data: sampleData, routes: buildDetailRoutes('comets') },
  'team-detail-live-game': {
    data: buildSampleData({ activeGames: [buildSampleGame()] }),
    routes: buildDetailRoutes('comets'),
  },
  'team-detail-empty': { data: { teams: [buildTeam()] }, routes: buildDetailRoutes('team-1') },
  'team-detail-preview': {
    data: buildSampleData({ entitlement: { tier: 'pro' } }),
    routes: buildDetailRoutes('comets'),
    steps: [{ press: 'Preview Mason Okafor' }],
  },
  'team-detail-announcer-off': {
    data: buildSampleData({
      players: sampleData.players.map(player => ({ ...player, announceEnabled: false })),
    }),
    routes: buildDetailRoutes('comets'),
  },
  'team-detail-music-access-off': {
    data: sampleData,
    routes: buildDetailRoutes('comets'),
    configureServices({ musicLibrary }) {
      musicLibrary.getPermission = async () => 'denied';
    },
  },
  'team-detail-read-only-players': { data: lapsedData, routes: buildDetailRoutes('comets') },
  'team-detail-read-only-team': { data: lapsedData, routes: buildDetailRoutes('otters') },

  'team-editor-new': { data: {}, routes: NEW_TEAM_ROUTES },
  'team-editor-invalid': { data: {}, routes: NEW_TEAM_ROUTES, steps: [{ press: 'Save' }] },
  'team-editor-existing': { data: sampleData, routes: buildEditorRoutes('comets') },
  'team-editor-sport-changed': {
    data: sampleData,
    routes: buildEditorRoutes('comets'),
    steps: [{ press: 'Soccer' }],
  },
  'team-editor-delete': {
    data: sampleData,
    routes: buildEditorRoutes('comets'),
    steps: [{ press: 'Delete team' }],
  },
  'team-editor-read-only': { data: lapsedData, routes: buildEditorRoutes('otters') },
};
