import {
  buildActiveGame,
  buildDate,
  buildEntitlement,
  buildRoster,
  buildTeam,
} from '../../../test/builders';
import {
  selectAddPlayerRestriction,
  selectAddTeamRestriction,
  selectConfirmationStatus,
  selectEditPlayerRestriction,
  selectEditTeamRestriction,
  selectGameHasFeature,
  selectHasFeature,
  selectStartGameRestriction,
  selectTier,
} from './tierRules';

const indexById = records => Object.fromEntries(records.map(record => [record.id, record]));

/** `team-1` is the older of two teams, and has four players. */
function buildState(entitlement, game) {
  return {
    entitlement: buildEntitlement(entitlement),
    records: {
      teams: indexById([
        buildTeam({ id: 'team-2', createdAt: '2027-01-02T12:00:00.000Z' }),
        buildTeam(),
      ]),
      players: indexById(buildRoster(['Aria', 'Ben', 'Cy', 'Dee'])),
    },
    activeGames: { byTeamId: { 'team-1': game }, openedTeamId: 'team-1' },
  };
}

test.each([
  [4.9, 'allstar', 'confirmed'],
  [5.1, 'allstar', 'due'],
  [6.9, 'allstar', 'due'],
  [7.1, 'free', 'overdue'],
])('reads a tier checked %d days ago as %s and %s', (ageDays, expectedTier, expectedStatus) => {
  const state = buildState({ checkedAt: buildDate(-ageDays) });
  expect([selectTier(state), selectConfirmationStatus(state)]).toEqual([
    expectedTier,
    expectedStatus,
  ]);
});

test('reads an expired tier as free, with no confirmation due', () => {
  const state = buildState({ expiresAt: buildDate(-1), checkedAt: buildDate(-8) });
  expect([selectTier(state), selectConfirmationStatus(state)]).toEqual(['free', 'confirmed']);
});

test.each([
  ['free', []],
  ['pro', ['schedule', 'watch']],
  ['allstar', ['schedule', 'watch', 'announcer']],
])('gives tier %s the features %j', (tier, expectedFeatures) => {
  const state = buildState({ tier });
  const features = ['schedule', 'watch', 'announcer'].filter(name => selectHasFeature(state, name));
  expect(features).toEqual(expectedFeatures);
});

describe.each([
  ['adding a team', selectAddTeamRestriction, undefined, 'teamLimit'],
  ['adding a player', selectAddPlayerRestriction, 'team-1', 'playerLimit'],
  ['editing the oldest team', selectEditTeamRestriction, 'team-1', null],
  ['editing a newer team', selectEditTeamRestriction, 'team-2', 'readOnlyTeam'],
  ['editing the third player', selectEditPlayerRestriction, 'player-3', null],
  ['editing the fourth player', selectEditPlayerRestriction, 'player-4', 'readOnlyPlayer'],
  ['starting a game after the trial', selectStartGameRestriction, 'team-1', 'trialUsed'],
])('%s', (_, selectRestriction, recordId, expectedRestriction) => {
  test('has no restriction on Pro', () => {
    expect(
      selectRestriction(buildState({ tier: 'pro', trialGameUsed: true }), recordId),
    ).toBeNull();
  });

  test(`has the restriction ${expectedRestriction} after a lapse`, () => {
    const state = buildState({ tier: 'pro', trialGameUsed: true, expiresAt: buildDate(-1) });
    expect(selectRestriction(state, recordId)).toBe(expectedRestriction);
  });
});

test.each([
  [11.9, true],
  [12.1, false],
])('%d hours into a game, keeps its starting tier: %s', (ageHours, expectedHasFeature) => {
  const game = buildActiveGame({ tier: 'allstar', tierGrantedAt: buildDate(-ageHours / 24) });
  expect(selectGameHasFeature(buildState({ tier: 'free' }, game), 'announcer')).toBe(
    expectedHasFeature,
  );
});
