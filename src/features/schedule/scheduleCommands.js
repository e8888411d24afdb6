import { createId } from '../../utils/createId';
import { eventSaved } from '../records/recordsSlice';
import { selectEditScheduleRestriction } from './scheduleSelectors';

/** Saves the output of eventSchema, as a new event if `eventId` is absent. Returns `{restriction}`. */
export const saveEvent =
  ({ teamId, eventId, startsAt, opponent, location, home }) =>
  (dispatch, getState) => {
    const restriction = selectEditScheduleRestriction(getState(), teamId);
    if (!restriction) {
      const event = {
        id: eventId ?? createId(),
        teamId,
        startsAt: startsAt.toISOString(),
        opponent,
        location: location || null,
        home,
      };
      dispatch(eventSaved({ event }));
    }
    return { restriction };
  };
