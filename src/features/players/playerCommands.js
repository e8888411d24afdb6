import { createId } from '../../utils/createId';
import {
  selectAddPlayerRestriction,
  selectEditPlayerRestriction,
  selectFeatureRestriction,
  selectHasFeature,
} from '../plans/tierRules';
import { selectClip, selectPlayer, selectTeamPlayers } from '../records/recordSelectors';
import { playerDeleted, playerSaved } from '../records/recordsSlice';
import { selectCurrentClip } from './draftClip';
import { releasePhotos } from './photoCommands';

function buildNewPlayer(state, teamId) {
  const lastPlayer = selectTeamPlayers(state, teamId).at(-1);
  return {
    id: createId(),
    teamId,
    photoPath: null,
    announceEnabled: false,
    pronunciation: null,
    sortOrder: lastPlayer ? lastPlayer.sortOrder + 1 : 0,
  };
}

/**
 * Stores `draft`, a result of playerSchema; without `playerId`, as a new player. A plan with no
 * announcer leaves the announcer fields as they were. Returns `{restriction}`.
 */
export const savePlayer =
  ({ teamId, playerId, draft }) =>
  (dispatch, getState) => {
    const state = getState();
    const restriction = playerId
      ? selectEditPlayerRestriction(state, playerId)
      : selectAddPlayerRestriction(state, teamId);
    if (restriction) {
      return { restriction };
    }
    const basePlayer = selectPlayer(state, playerId) ?? buildNewPlayer(state, teamId);
    const announcerFields = selectHasFeature(state, 'announcer') ? draft : basePlayer;
    const player = {
      ...basePlayer,
      firstName: draft.firstName,
      lastName: draft.lastName || null,
      jersey: draft.jersey,
      position: draft.position,
      photoPath: draft.photoPath,
      announceEnabled: announcerFields.announceEnabled,
      pronunciation: announcerFields.pronunciation || null,
    };
    dispatch(playerSaved({ player, clip: selectCurrentClip(state, draft.clip) }));
    dispatch(releasePhotos([basePlayer.photoPath]));
    return { restriction: null };
  };

/** Replaces only the player's clip. Returns `{restriction}`. */
export const savePlayerClip = (playerId, clip) => (dispatch, getState) => {
  const player = selectPlayer(getState(), playerId);
  return dispatch(savePlayer({ teamId: player.teamId, playerId, draft: { ...player, clip } }));
};

/** Turns the announcer on for every player of the team. Returns `{restriction}`. */
export const enableTeamAnnouncements = teamId => (dispatch, getState) => {
  const state = getState();
  const restriction = selectFeatureRestriction(state, 'announcer');
  if (restriction) {
    return { restriction };
  }
  selectTeamPlayers(state, teamId).forEach(player => {
    const clip = selectClip(state, player.clipId);
    dispatch(playerSaved({ player: { ...player, announceEnabled: true }, clip }));
  });
  return { restriction: null };
};

/** Allowed on every plan, for a read-only player too. */
export const deletePlayer = playerId => (dispatch, getState) => {
  const { photoPath } = selectPlayer(getState(), playerId);
  dispatch(playerDeleted({ playerId }));
  dispatch(releasePhotos([photoPath]));
};
