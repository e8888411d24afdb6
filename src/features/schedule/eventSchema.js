import { boolean, date, object } from 'yup';

import { buildTextSchema } from '../../utils/textSchema';

const MAX_OPPONENT_LENGTH = 40;
const MAX_LOCATION_LENGTH = 60;

export const opponentSchema = buildTextSchema(MAX_OPPONENT_LENGTH);

export const eventSchema = object({
  opponent: opponentSchema.required('Enter the opponent, or “TBD” if you don’t know yet.'),
  home: boolean().required(),
  startsAt: date().required(),
  location: buildTextSchema(MAX_LOCATION_LENGTH),
});
