import { createId } from '../../utils/createId';
import { selectAddTeamRestriction, selectEditTeamRestriction } from '../plans/tierRules';
import { selectCurrentClip } from '../players/draftClip';
import { releasePhotos } from '../players/photoCommands';
import { selectTeam, selectTeamPlayers } from '../records/recordSelectors';
import { teamDeleted, teamSaved } from '../records/recordsSlice';

const buildNewTeam = () => ({ id: createId(), createdAt: new Date().toISOString() });

/**
 * Stores `draft`, `{name, sport, preGameClip, betweenClip}`; without `teamId`, as a new team.
 * Returns `{restriction, savedTeamId}`.
 */
export const saveTeam =
  ({ teamId, draft }) =>
  (dispatch, getState) => {
    const state = getState();
    const restriction = teamId
      ? selectEditTeamRestriction(state, teamId)
      : selectAddTeamRestriction(state);
    if (restriction) {
      return { restriction, savedTeamId: null };
    }
    const baseTeam = selectTeam(state, teamId) ?? buildNewTeam();
    dispatch(
      teamSaved({
        team: { ...baseTeam, name: draft.name, sport: draft.sport },
        preGameClip: selectCurrentClip(state, draft.preGameClip),
        betweenClip: selectCurrentClip(state, draft.betweenClip),
      }),
    );
    return { restriction: null, savedTeamId: baseTeam.id };
  };

/** Deletes the team with all of its records and photo files. Allowed for a read-only team too. */
export const deleteTeam = teamId => (dispatch, getState) => {
  const fileNames = selectTeamPlayers(getState(), teamId).map(player => player.photoPath);
  dispatch(teamDeleted({ teamId }));
  dispatch(releasePhotos(fileNames));
};
