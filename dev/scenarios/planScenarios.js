import { buildDate } from '../../test/builders';
import { buildSampleData } from '../sampleData';
import { buildSignedInScenario, createPendingPromise } from './accountScenarioSupport';

const SUBSCRIBE_STEPS = [{ press: 'Subscribe to Pro' }];

/** `billing` overrides fields and methods of FakeBilling. */
function buildPlansScenario({ reason, billing, steps, ...entitlement }) {
  return {
    data: buildSampleData({ entitlement: { tier: 'free', ...entitlement } }),
    routes: [{ name: 'Teams' }, { name: 'Plans', params: { reason } }],
    configureServices: services => Object.assign(services.billing, billing),
    steps,
  };
}

export const planScenarios = {
  plans: buildPlansScenario({}),
  'plans-team-limit': buildPlansScenario({ reason: 'teamLimit' }),
  'plans-player-limit': buildPlansScenario({ reason: 'playerLimit' }),
  'plans-trial-used': buildPlansScenario({ reason: 'trialUsed' }),
  'plans-lapsed': buildPlansScenario({
    reason: 'trialUsed',
    tier: 'allstar',
    expiresAt: '2026-11-30T12:00:00.000Z',
  }),
  'plans-read-only-player': buildPlansScenario({ reason: 'readOnlyPlayer' }),
  'plans-announcer': buildPlansScenario({ reason: 'announcer', tier: 'pro' }),
  'plans-top-tier': buildPlansScenario({ tier: 'allstar' }),
  'plans-loading': buildPlansScenario({ billing: { getProducts: createPendingPromise } }),
  'plans-purchasing': buildPlansScenario({
    billing: { purchaseTier: createPendingPromise },
    steps: SUBSCRIBE_STEPS,
  }),
  'plans-success': buildPlansScenario({
    reason: 'announcer',
    steps: [{ press: 'Subscribe to All-Star' }],
  }),
  'plans-cancelled': buildPlansScenario({
    billing: { outcome: 'cancelled' },
    steps: SUBSCRIBE_STEPS,
  }),
  'plans-refused': buildPlansScenario({ billing: { outcome: 'refused' }, steps: SUBSCRIBE_STEPS }),
  'plans-unavailable': buildPlansScenario({ billing: { outcome: 'unavailable' } }),
  'plans-nothing-to-restore': buildPlansScenario({ steps: [{ press: 'Restore' }] }),

  'plan-notice-due': buildSignedInScenario({ entitlement: { checkedAt: buildDate(-6) } }),
  'plan-notice-overdue': buildSignedInScenario({ entitlement: { checkedAt: buildDate(-8) } }),
  'plan-notice-dialog': buildSignedInScenario({
    entitlement: { checkedAt: buildDate(-8) },
    steps: [{ press: 'Add team' }],
  }),
};
