import { addDays } from 'date-fns/addDays';
import { nextSaturday } from 'date-fns/nextSaturday';
import { set } from 'date-fns/set';

import {
  buildActiveGame,
  buildEvent,
  buildFinishedGame,
  buildLineup,
  buildPlayer,
  buildTeam,
} from '../test/builders';
import sampleSongs from './sampleSongs.json';

// [firstName, lastName, jersey, position, song title]
const ROSTERS = {
  comets: [
    ['Aria', 'Delgado', 7, 'SS', 'Thunder Alley'],
    ['Mason', 'Okafor', 12, 'C', 'Big Swing'],
    ['Zoë', 'Lindqvist', 3, 'CF', 'Bright Lights'],
    ['Kai', 'Nakamura', 24, '1B', null],
    ['Lucía', 'Ferrer', 9, 'P', 'Curveball'],
    ['Theo', 'Brandt', 41, '3B', 'All Gas'],
    ['Imani', 'Cole', 18, 'LF', 'Bases Loaded'],
    ['Finn', 'O’Brien', 0, '2B', 'Bombazo'],
    ['Priya', 'Raman', 22, 'RF', 'Cherry Hill'],
    ['Jonah', 'Weiss', 5, 'UT', 'Home Stretch'],
    ['Nia', 'Brooks', 15, 'DP', 'Walk-Off'],
  ],
  otters: [
    ['Eli', 'Navarro', 2, 'P', 'All Gas'],
    ['Sam', 'Whitaker', 8, 'C', 'Rally Cap'],
    ['Omar', 'Haddad', 14, 'SS', 'Bombazo'],
    ['Cody', 'Tran', 27, 'CF', 'Big Swing'],
  ],
  spikes: [
    ['Maya', 'Singh', 4, 'S', 'Bright Lights'],
    ['Tess', 'Holloway', 10, 'L', 'Cherry Hill'],
    ['Jade', 'Moreau', 13, 'OH', 'Walk-Off'],
  ],
};

// Not in the sample library, so its clip reads as "Song missing".
const REMOVED_SONG = {
  libraryItemId: 'removed-1',
  title: 'Curveball',
  artist: 'The Southpaws',
  durationSec: 181,
};

function buildSampleClip(id, songTitle, startSec, endSec) {
  const { libraryItemId, title, artist, durationSec } = [...sampleSongs, REMOVED_SONG].find(
    song => song.title === songTitle,
  );
  return { id, libraryItemId, title, artist, durationSec, startSec, endSec };
}

function buildRosterRecords() {
  const players = [];
  const clips = [];
  Object.entries(ROSTERS).forEach(([teamId, rows]) => {
    rows.forEach(([firstName, lastName, jersey, position, songTitle], sortOrder) => {
      const id = `${teamId}-${sortOrder + 1}`;
      const clipId = songTitle && `clip-${id}`;
      const fields = { id, teamId, firstName, lastName, jersey, position, clipId, sortOrder };
      players.push(buildPlayer({ ...fields, announceEnabled: true }));
      if (songTitle) {
        clips.push(buildSampleClip(clipId, songTitle, 42, 57));
      }
    });
  });
  return { players, clips };
}

/** An ISO date `dayOffset` days from next Saturday. */
function getGameTime(dayOffset, hours, minutes = 0) {
  const day = addDays(nextSaturday(Date.now()), dayOffset);
  return set(day, { hours, minutes, seconds: 0, milliseconds: 0 }).toISOString();
}

function buildSchedule(teamId) {
  const rows = [
    ['event-1', getGameTime(0, 9), 'Hawks', 'Miller Park', true],
    ['event-2', getGameTime(3, 17, 30), 'Storm', 'North Field 2', false],
    ['event-3', getGameTime(7, 13), 'Bandits', 'Miller Park', true],
    ['event-4', getGameTime(-14, 11), 'Rockets', 'Lakeside', false],
  ];
  return rows.map(([id, startsAt, opponent, location, home]) =>
    buildEvent({ id, teamId, startsAt, opponent, location, home }),
  );
}

function buildResults(teamId) {
  const rows = [
    ['game-1', 'event-4', getGameTime(-14, 11), 'Rockets', false, 8, 6],
    ['game-2', null, getGameTime(-21, 9), 'Bandits', true, 4, 4],
    ['game-3', null, getGameTime(-28, 13), 'Storm', true, 3, 7],
  ];
  return rows.map(([id, eventId, startedAt, opponent, home, usScore, themScore]) => {
    const fields = { id, teamId, eventId, startedAt, opponent, home, usScore, themScore };
    return buildFinishedGame({ ...fields, lineupId: 'lineup-1', period: 6, endedAt: startedAt });
  });
}

const getCometsPlayerIds = slots => slots.map(slot => `comets-${slot}`);
const FULL_LINEUP = getCometsPlayerIds([1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11]);

/** Data for seedStorage: the teams `comets`, `otters` and `spikes`, with players `comets-1`…. */
export function buildSampleData(overrides) {
  const { players, clips } = buildRosterRecords();
  return {
    teams: [
      buildTeam({
        id: 'comets',
        name: 'Comets 10U',
        sport: 'softball',
        preGameClipId: 'clip-pre-game',
        betweenClipId: 'clip-between',
      }),
      buildTeam({ id: 'otters', name: 'River Otters', sport: 'baseball' }),
      buildTeam({ id: 'spikes', name: 'Eastside Spikes', sport: 'volleyball' }),
    ],
    players,
    clips: [
      ...clips,
      buildSampleClip('clip-pre-game', 'Bleacher Stomp', 0, 60),
      buildSampleClip('clip-between', 'Rally Cap', 30, 75),
    ],
    lineups: [
      buildLineup({ id: 'lineup-1', teamId: 'comets', playerIds: FULL_LINEUP }),
      buildLineup({
        id: 'lineup-2',
        teamId: 'comets',
        name: 'Tournament nine',
        playerIds: getCometsPlayerIds([3, 1, 2, 6, 4, 7, 8, 9, 11]),
      }),
    ],
    events: buildSchedule('comets'),
    games: buildResults('comets'),
    ...overrides,
  };
}

/** A Comets game in the bottom of the third inning. */
export function buildSampleGame(overrides) {
  return buildActiveGame({
    teamId: 'comets',
    lineupId: 'lineup-1',
    playerIds: FULL_LINEUP,
    usScore: 5,
    themScore: 2,
    period: 3,
    half: 'bottom',
    ...overrides,
  });
}

const LONG_OPPONENT = { opponent: 'Northwestern Mississauga Thunderbirds 12' };
const LONG_FIELDS_BY_COLLECTION = {
  teams: { name: 'Williamsburg Community Wildcats Gold 12U' },
  players: {
    firstName: 'Maximiliana-Guadalupe Concetta',
    lastName: 'Wolfeschlegelstein-Bergerdorff',
  },
  lineups: { name: 'Championship Sunday doubleheader, game 2' },
  events: {
    ...LONG_OPPONENT,
    location: 'Veterans Memorial Recreation Complex, Northeast Diamond 14',
  },
  games: LONG_OPPONENT,
  activeGames: LONG_OPPONENT,
};

/** Returns `data` with the first record of each collection named at its maximum length. */
export function applyLongNames(data) {
  const longData = { ...data };
  Object.entries(LONG_FIELDS_BY_COLLECTION).forEach(([collectionName, fields]) => {
    longData[collectionName] = data[collectionName]?.map((record, index) =>
      index === 0 ? { ...record, ...fields } : record,
    );
  });
  return longData;
}
