import { createSelector } from '@reduxjs/toolkit';

export const selectTeam = (state, teamId) => state.records.teams[teamId] ?? null;
export const selectPlayer = (state, playerId) => state.records.players[playerId] ?? null;
export const selectClip = (state, clipId) => state.records.clips[clipId] ?? null;
export const selectLineup = (state, lineupId) => state.records.lineups[lineupId] ?? null;
export const selectEvent = (state, eventId) => state.records.events[eventId] ?? null;
export const selectFinishedGame = (state, gameId) => state.records.games[gameId] ?? null;

const compareDates = (first, second) => Date.parse(first) - Date.parse(second);

/** Oldest first. */
export const selectTeams = createSelector([state => state.records.teams], teams =>
  Object.values(teams).sort((first, second) => compareDates(first.createdAt, second.createdAt)),
);

/** Returns a selector `(state, teamId)` for that team's records in one collection, sorted. */
function createTeamRecordsSelector(collectionName, compareRecords) {
  return createSelector(
    [state => state.records[collectionName], (state, teamId) => teamId],
    (collection, teamId) =>
      Object.values(collection)
        .filter(record => record.teamId === teamId)
        .sort(compareRecords),
  );
}

/** In roster order. */
export const selectTeamPlayers = createTeamRecordsSelector(
  'players',
  (first, second) => first.sortOrder - second.sortOrder,
);

/** Oldest first. */
export const selectTeamLineups = createTeamRecordsSelector('lineups', (first, second) =>
  compareDates(first.createdAt, second.createdAt),
);

/** Earliest first. */
export const selectTeamEvents = createTeamRecordsSelector('events', (first, second) =>
  compareDates(first.startsAt, second.startsAt),
);

/** Latest first. */
export const selectTeamFinishedGames = createTeamRecordsSelector('games', (first, second) =>
  compareDates(second.startedAt, first.startedAt),
);
