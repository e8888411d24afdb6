const DIAMOND_POSITIONS = {
  P: 'Pitcher',
  C: 'Catcher',
  '1B': 'First base',
  '2B': 'Second base',
  '3B': 'Third base',
  SS: 'Shortstop',
  LF: 'Left field',
  CF: 'Center field',
  RF: 'Right field',
  UT: 'Utility',
};

const DIAMOND_SPORT = {
  cardLabels: ['At Bat', 'On Deck', 'In The Hole'],
  announcementPrefix: 'Now batting',
  lineupVerb: 'batting',
  periodLabel: 'Inning',
  hasHalves: true,
  betweenMusicLabel: 'Between innings',
};

const PERIOD_SPORT = {
  cardLabels: ['Up Now', 'Up Next', 'After That'],
  announcementPrefix: 'Now playing',
  lineupVerb: 'playing',
  periodLabel: 'Period',
  hasHalves: false,
  betweenMusicLabel: 'Between periods',
};

/**
 * Each sport's icon, positions and words, keyed by `Team.sport`. `positions` maps the stored
 * `Player.position` to its label. `hasHalves` is true where a period has a top and a bottom.
 */
export const SPORTS = {
  baseball: {
    ...DIAMOND_SPORT,
    label: 'Baseball',
    icon: 'baseball-bat',
    positions: { ...DIAMOND_POSITIONS, DH: 'Designated hitter', EH: 'Extra hitter' },
  },
  softball: {
    ...DIAMOND_SPORT,
    label: 'Softball',
    icon: 'baseball',
    positions: { ...DIAMOND_POSITIONS, DP: 'Designated player', EP: 'Extra player' },
  },
  kickball: {
    ...DIAMOND_SPORT,
    label: 'Kickball',
    icon: 'shoe-cleat',
    positions: DIAMOND_POSITIONS,
    cardLabels: ['Kicking', 'On Deck', 'In The Hole'],
    announcementPrefix: 'Now kicking',
    lineupVerb: 'kicking',
  },
  volleyball: {
    ...PERIOD_SPORT,
    label: 'Volleyball',
    icon: 'volleyball',
    positions: {
      S: 'Setter',
      OH: 'Outside hitter',
      OPP: 'Opposite',
      MB: 'Middle blocker',
      L: 'Libero',
      DS: 'Defensive specialist',
    },
    cardLabels: ['Serving', 'Up Next', 'After That'],
    announcementPrefix: 'Now serving',
    lineupVerb: 'serving',
    periodLabel: 'Set',
    betweenMusicLabel: 'Between sets',
  },
  basketball: {
    ...PERIOD_SPORT,
    label: 'Basketball',
    icon: 'basketball',
    positions: {
      PG: 'Point guard',
      SG: 'Shooting guard',
      SF: 'Small forward',
      PF: 'Power forward',
      C: 'Center',
    },
    periodLabel: 'Quarter',
    betweenMusicLabel: 'Between quarters',
  },
  soccer: {
    ...PERIOD_SPORT,
    label: 'Soccer',
    icon: 'soccer',
    positions: { GK: 'Goalkeeper', DEF: 'Defender', MID: 'Midfielder', FWD: 'Forward' },
    periodLabel: 'Half',
    betweenMusicLabel: 'Halftime',
  },
  hockey: {
    ...PERIOD_SPORT,
    label: 'Hockey',
    icon: 'hockey-sticks',
    positions: { G: 'Goalie', D: 'Defense', C: 'Center', LW: 'Left wing', RW: 'Right wing' },
    announcementPrefix: 'Now skating',
    lineupVerb: 'skating',
  },
  other: {
    ...PERIOD_SPORT,
    label: 'Other',
    icon: 'whistle',
    positions: { OFF: 'Offense', D: 'Defense', G: 'Goalie', UT: 'Utility' },
  },
};

/** Compares labels, because one abbreviation can name two positions (`C`: catcher, center). */
export function isPositionShared(position, previousSport, nextSport) {
  return SPORTS[previousSport].positions[position] === SPORTS[nextSport].positions[position];
}
