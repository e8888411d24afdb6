import { Validators } from '../../utils/validators';
import { SPORTS } from '../sports/sports';

const { arrayOf, boolean, date, nullable, number, objectOf, oneOf, shape, string } = Validators;

/** The fields that active and finished games share. */
export const GAME_FIELD_VALIDATORS = {
  id: string,
  teamId: string,
  lineupId: nullable(string),
  eventId: nullable(string),
  opponent: string,
  home: boolean,
  usScore: number,
  themScore: number,
  period: number,
  half: oneOf(['top', 'bottom', 'none']),
  currentIndex: number,
  state: oneOf(['active', 'ended']),
  isTrial: boolean,
  startedAt: date,
  endedAt: nullable(date),
};

export const validateRecords = shape({
  teams: objectOf(
    shape({
      id: string,
      name: string,
      sport: oneOf(Object.keys(SPORTS)),
      preGameClipId: nullable(string),
      betweenClipId: nullable(string),
      createdAt: date,
    }),
  ),
  players: objectOf(
    shape({
      id: string,
      teamId: string,
      firstName: string,
      lastName: nullable(string),
      jersey: nullable(number),
      position: nullable(string),
      photoPath: nullable(string),
      clipId: nullable(string),
      announceEnabled: boolean,
      pronunciation: nullable(string),
      sortOrder: number,
    }),
  ),
  clips: objectOf(
    shape({
      id: string,
      libraryItemId: string,
      title: string,
      artist: string,
      durationSec: number,
      startSec: number,
      endSec: number,
    }),
  ),
  lineups: objectOf(
    shape({
      id: string,
      teamId: string,
      name: string,
      playerIds: arrayOf(string),
      createdAt: date,
    }),
  ),
  events: objectOf(
    shape({
      id: string,
      teamId: string,
      startsAt: date,
      opponent: string,
      location: nullable(string),
      home: boolean,
    }),
  ),
  games: objectOf(shape(GAME_FIELD_VALIDATORS)),
});
