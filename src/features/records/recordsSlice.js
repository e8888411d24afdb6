import { createSlice, current } from '@reduxjs/toolkit';

import { createId } from '../../utils/createId';
import { isPositionShared } from '../sports/sports';

// Teams and their records share one slice, so each action leaves no dangling ID in any of them.

/** Scans a snapshot of the draft `collection`, because reading a draft record creates a proxy. */
function findRecordIds(collection, field, value) {
  return Object.values(current(collection))
    .filter(record => record[field] === value)
    .map(record => record.id);
}

function clearReferences(collection, field, deletedId) {
  findRecordIds(collection, field, deletedId).forEach(id => {
    collection[id][field] = null;
  });
}

/** Turns an editor's clip into a SongClip. A clip that was picked or trimmed has no ID yet. */
function prepareClip(clip) {
  if (!clip) {
    return null;
  }
  const { id = createId(), libraryItemId, title, artist, durationSec, startSec, endSec } = clip;
  return { id, libraryItemId, title, artist, durationSec, startSec, endSec };
}

/** Stores `clip` in place of `previousClipId`, and returns the ID for its owner to keep. */
function replaceClip(state, previousClipId, clip) {
  delete state.clips[previousClipId];
  if (clip) {
    state.clips[clip.id] = clip;
  }
  return clip?.id ?? null;
}

function deleteLineup(state, lineupId) {
  delete state.lineups[lineupId];
  clearReferences(state.games, 'lineupId', lineupId);
}

const recordsSlice = createSlice({
  name: 'records',
  initialState: { teams: {}, players: {}, clips: {}, lineups: {}, events: {}, games: {} },
  reducers: {
    teamSaved: {
      prepare: ({ team, preGameClip, betweenClip }) => ({
        payload: {
          team,
          preGameClip: prepareClip(preGameClip),
          betweenClip: prepareClip(betweenClip),
        },
      }),
      reducer(state, { payload: { team, preGameClip, betweenClip } }) {
        const previousTeam = state.teams[team.id];
        findRecordIds(state.players, 'teamId', team.id).forEach(playerId => {
          const player = state.players[playerId];
          if (!isPositionShared(player.position, previousTeam.sport, team.sport)) {
            player.position = null;
          }
        });
        state.teams[team.id] = {
          ...team,
          preGameClipId: replaceClip(state, previousTeam?.preGameClipId, preGameClip),
          betweenClipId: replaceClip(state, previousTeam?.betweenClipId, betweenClip),
        };
      },
    },
    teamDeleted(state, { payload: { teamId } }) {
      const { preGameClipId, betweenClipId } = state.teams[teamId];
      const playerClipIds = findRecordIds(state.players, 'teamId', teamId).map(
        playerId => state.players[playerId].clipId,
      );
      [preGameClipId, betweenClipId, ...playerClipIds].forEach(
        clipId => delete state.clips[clipId],
      );
      [state.players, state.lineups, state.events, state.games].forEach(collection => {
        findRecordIds(collection, 'teamId', teamId).forEach(id => delete collection[id]);
      });
      delete state.teams[teamId];
    },
    teamClipSaved: {
      prepare: ({ teamId, field, clip }) => ({
        payload: { teamId, field, clip: prepareClip(clip) },
      }),
      reducer(state, { payload: { teamId, field, clip } }) {
        const team = state.teams[teamId];
        team[field] = replaceClip(state, team[field], clip);
      },
    },
    playerSaved: {
      prepare: ({ player, clip }) => ({ payload: { player, clip: prepareClip(clip) } }),
      reducer(state, { payload: { player, clip } }) {
        const clipId = replaceClip(state, state.players[player.id]?.clipId, clip);
        state.players[player.id] = { ...player, clipId };
      },
    },
    playerDeleted(state, { payload: { playerId } }) {
      const { teamId, clipId } = state.players[playerId];
      delete state.players[playerId];
      delete state.clips[clipId];
      findRecordIds(state.lineups, 'teamId', teamId).forEach(lineupId => {
        const lineup = state.lineups[lineupId];
        lineup.playerIds = lineup.playerIds.filter(id => id !== playerId);
        if (lineup.playerIds.length === 0) {
          deleteLineup(state, lineupId);
        }
      });
    },
    clipRelinked(state, { payload: { clipId, libraryItemId } }) {
      if (state.clips[clipId]) {
        state.clips[clipId].libraryItemId = libraryItemId;
      }
    },
    lineupSaved(state, { payload: { lineup } }) {
      state.lineups[lineup.id] = lineup;
    },
    lineupDeleted(state, { payload: { lineupId } }) {
      deleteLineup(state, lineupId);
    },
    eventSaved(state, { payload: { event } }) {
      state.events[event.id] = event;
    },
    eventDeleted(state, { payload: { eventId } }) {
      delete state.events[eventId];
      clearReferences(state.games, 'eventId', eventId);
    },
    gameEnded(state, { payload: { game } }) {
      state.games[game.id] = game;
    },
    gameDeleted(state, { payload: { gameId } }) {
      delete state.games[gameId];
    },
  },
});

export const recordsReducer = recordsSlice.reducer;
export const {
  teamSaved,
  teamDeleted,
  teamClipSaved,
  playerSaved,
  playerDeleted,
  clipRelinked,
  lineupSaved,
  lineupDeleted,
  eventSaved,
  eventDeleted,
  gameEnded,
  gameDeleted,
} = recordsSlice.actions;

export const isRecordsAction = action => action.type.startsWith(`${recordsSlice.name}/`);
