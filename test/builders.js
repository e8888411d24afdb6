// Records with valid defaults. A test overrides only the fields that it is about.

const CREATED_AT = '2026-01-01T12:00:00.000Z';

export const DAY_MS = 24 * 60 * 60 * 1000;

/** The ISO date `dayCount` days from now. */
export const buildDate = dayCount => new Date(Date.now() + dayCount * DAY_MS).toISOString();

export const buildTeam = overrides => ({
  id: 'team-1',
  name: 'Comets',
  sport: 'baseball',
  preGameClipId: null,
  betweenClipId: null,
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildPlayer = overrides => ({
  id: 'player-1',
  teamId: 'team-1',
  firstName: 'Aria',
  lastName: 'Delgado',
  jersey: 7,
  position: null,
  photoPath: null,
  clipId: null,
  announceEnabled: false,
  pronunciation: null,
  sortOrder: 0,
  ...overrides,
});

/** One player per first name, with no last name, IDs `player-1`… and jerseys 1…. */
export const buildRoster = (firstNames, overrides) =>
  firstNames.map((firstName, index) =>
    buildPlayer({
      id: `player-${index + 1}`,
      firstName,
      lastName: null,
      jersey: index + 1,
      sortOrder: index,
      ...overrides,
    }),
  );

export const buildClip = overrides => ({
  id: 'clip-1',
  libraryItemId: 'song-1',
  title: 'Thunder Alley',
  artist: 'The Night Owls',
  durationSec: 204,
  startSec: 42,
  endSec: 57,
  ...overrides,
});

export const buildLineup = overrides => ({
  id: 'lineup-1',
  teamId: 'team-1',
  name: 'Saturday order',
  playerIds: ['player-1'],
  createdAt: CREATED_AT,
  ...overrides,
});

export const buildEvent = overrides => ({
  id: 'event-1',
  teamId: 'team-1',
  startsAt: buildDate(1),
  opponent: 'Hawks',
  location: null,
  home: true,
  ...overrides,
});

export const buildFinishedGame = overrides => ({
  id: 'game-1',
  teamId: 'team-1',
  lineupId: null,
  eventId: null,
  opponent: 'Hawks',
  home: true,
  usScore: 0,
  themScore: 0,
  period: 1,
  half: 'top',
  currentIndex: 0,
  state: 'ended',
  isTrial: false,
  startedAt: CREATED_AT,
  endedAt: CREATED_AT,
  ...overrides,
});

export const buildActiveGame = overrides =>
  buildFinishedGame({
    id: 'active-game-1',
    state: 'active',
    playerIds: ['player-1'],
    benchedPlayerIds: [],
    tier: 'allstar',
    tierGrantedAt: new Date().toISOString(),
    startedAt: new Date().toISOString(),
    endedAt: null,
    ...overrides,
  });

export const buildEntitlement = ({ tier = 'allstar', ...overrides } = {}) => ({
  tier,
  trialGameUsed: false,
  expiresAt: tier === 'free' ? null : buildDate(30),
  checkedAt: new Date().toISOString(),
  ...overrides,
});
