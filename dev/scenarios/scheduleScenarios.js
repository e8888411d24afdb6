import { buildSampleData, buildSampleGame } from '../sampleData';

const data = buildSampleData();
const FREE_PLAN = { entitlement: { tier: 'free' } };

const TAB_ROUTES = [
  { name: 'Teams' },
  { name: 'TeamDetail', params: { teamId: 'comets', screen: 'Schedule' } },
];

const buildTabScenario = overrides => ({ data: buildSampleData(overrides), routes: TAB_ROUTES });

function buildEditorScenario(eventId, steps) {
  const routes = [...TAB_ROUTES, { name: 'EventEditor', params: { teamId: 'comets', eventId } }];
  return { data, routes, steps };
}

export const scheduleScenarios = {
  'schedule-tab': buildTabScenario(),
  'schedule-tab-live-game': buildTabScenario({
    activeGames: [buildSampleGame({ eventId: 'event-1' })],
  }),
  'schedule-tab-past-only': buildTabScenario({ events: data.events.slice(-1) }),
  'schedule-tab-empty': buildTabScenario({ events: [], games: [] }),
  'schedule-tab-locked': buildTabScenario({ ...FREE_PLAN, events: [], games: [] }),
  'schedule-tab-lapsed': buildTabScenario(FREE_PLAN),
  'schedule-tab-unconfirmed-plan': {
    ...buildTabScenario({ entitlement: { checkedAt: '2020-01-01T00:00:00Z' } }),
    configureServices: services => services.billing.setOutcome('unavailable'),
  },
  'schedule-editor-new': buildEditorScenario(),
  'schedule-editor-time': buildEditorScenario('event-1', [{ press: 'Time:' }]),
  'schedule-editor-errors': buildEditorScenario('event-2', [
    { fill: 'Opponent', text: '' },
    {
      fill: 'Location',
      text: 'The far diamond behind the middle school, past the second parking lot',
    },
    { press: 'Save' },
  ]),
  'schedule-editor-delete': buildEditorScenario('event-1', [{ press: 'Delete game' }]),
};
