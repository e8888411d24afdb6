import { buildLineup } from '../../test/builders';
import { buildSampleData, buildSampleGame } from '../sampleData';

const data = buildSampleData();

const buildTabRoutes = teamId => [
  { name: 'Teams' },
  { name: 'TeamDetail', params: { teamId, screen: 'Lineups' } },
];
const buildBuilderRoutes = (teamId, lineupId) => [
  ...buildTabRoutes(teamId),
  { name: 'LineupBuilder', params: { teamId, lineupId } },
];

const sheetData = buildSampleData({
  activeGames: [
    buildSampleGame({
      lineupId: 'lineup-2',
      playerIds: data.lineups[1].playerIds,
      benchedPlayerIds: ['comets-6'],
      currentIndex: 1,
    }),
  ],
});

export const lineupScenarios = {
  'lineups-tab': { data, routes: buildTabRoutes('comets') },
  'lineups-tab-options': {
    data,
    routes: buildTabRoutes('comets'),
    steps: [{ press: 'Options for' }],
  },
  'lineups-tab-empty': { data, routes: buildTabRoutes('otters') },
  'lineups-tab-no-players': { data: { teams: data.teams }, routes: buildTabRoutes('otters') },
  'lineup-builder-new': { data, routes: buildBuilderRoutes('spikes') },
  'lineup-builder-moving': {
    data,
    routes: buildBuilderRoutes('comets', 'lineup-1'),
    steps: [{ press: 'Include Mason Okafor' }, { press: 'Move Zoë Lindqvist' }],
  },
  'lineup-builder-errors': {
    data,
    routes: buildBuilderRoutes('spikes'),
    steps: [
      { fill: 'Lineup name', text: '' },
      { press: 'Include Maya' },
      { press: 'Include Tess' },
      { press: 'Include Jade' },
      { press: 'Save lineup' },
    ],
  },
  'lineup-builder-delete': {
    data,
    routes: buildBuilderRoutes('comets', 'lineup-1'),
    steps: [{ press: 'Delete lineup' }],
  },
  'lineup-builder-read-only': {
    data: buildSampleData({
      entitlement: { tier: 'free' },
      lineups: [buildLineup({ teamId: 'otters', playerIds: ['otters-3', 'otters-1', 'otters-2'] })],
    }),
    routes: buildBuilderRoutes('otters', 'lineup-1'),
  },
  'lineup-sheet': { data: sheetData, steps: [{ press: 'Lineup' }] },
  'lineup-sheet-moving': { data: sheetData, steps: [{ press: 'Lineup' }, { press: 'Move Mason' }] },
  'lineup-sheet-late-arrivals': {
    data: sheetData,
    steps: [{ press: 'Lineup' }, { scrollTo: 'New player' }],
  },
};
