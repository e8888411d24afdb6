import { object } from 'yup';

import { buildTextSchema } from '../../utils/textSchema';

const MAX_NAME_LENGTH = 40;

/** Turns the form's values into a draft for saveTeam. */
export const teamSchema = object({
  name: buildTextSchema(MAX_NAME_LENGTH).required('Enter a team name.'),
});
