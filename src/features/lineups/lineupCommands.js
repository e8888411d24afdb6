import { createId } from '../../utils/createId';
import { selectEditTeamRestriction } from '../plans/tierRules';
import { selectLineup, selectTeamLineups } from '../records/recordSelectors';
import { lineupSaved } from '../records/recordsSlice';
import { buildCopyName } from './lineupNames';

/** Saves a lineup, as a new one if `lineupId` is absent. Returns `{restriction, lineupId}`. */
export const saveLineup =
  ({ teamId, lineupId, name, playerIds }) =>
  (dispatch, getState) => {
    const restriction = selectEditTeamRestriction(getState(), teamId);
    if (restriction) {
      return { restriction, lineupId: null };
    }
    const createdAt = selectLineup(getState(), lineupId)?.createdAt ?? new Date().toISOString();
    const lineup = { id: lineupId ?? createId(), teamId, name, playerIds, createdAt };
    dispatch(lineupSaved({ lineup }));
    return { restriction: null, lineupId: lineup.id };
  };

/** Saves a copy under an unused name. Returns `{restriction, lineupId}` for the copy. */
export const duplicateLineup = lineupId => (dispatch, getState) => {
  const { teamId, name, playerIds } = selectLineup(getState(), lineupId);
  const copyName = buildCopyName(name, selectTeamLineups(getState(), teamId));
  return dispatch(saveLineup({ teamId, name: copyName, playerIds }));
};
