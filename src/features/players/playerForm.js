import { number, object } from 'yup';

import { buildTextSchema } from '../../utils/textSchema';
import { formatFullName } from './playerName';

const MAX_NAME_LENGTH = 30;
const MAX_PRONUNCIATION_LENGTH = 60;
const JERSEY_PATTERN = /^#?\s*0*(\d{1,2})$/;

/** Returns 0–99, null for blank `text`, or NaN. NFKC maps full-width digits to ASCII. */
function parseJersey(text) {
  const trimmedText = text.normalize('NFKC').trim();
  return trimmedText === '' ? null : Number(JERSEY_PATTERN.exec(trimmedText)?.[1]);
}

function checkJerseyIsUnique(jersey, { options, createError }) {
  const owner = options.context.teammates.find(teammate => teammate.jersey === jersey);
  if (jersey === null || !owner) {
    return true;
  }
  // yup interpolates `${…}` in a string message, and a name may contain that.
  return createError({ message: () => `${formatFullName(owner)} already has number ${jersey}.` });
}

/** Turns the form's values into a draft for savePlayer. Its context is `{teammates}`. */
export const playerSchema = object({
  jersey: number()
    .transform((_value, text) => parseJersey(text))
    .nullable()
    .typeError('Enter a number from 0 to 99.')
    .test('unique', checkJerseyIsUnique),
  firstName: buildTextSchema(MAX_NAME_LENGTH).required('Enter a first name.'),
  lastName: buildTextSchema(MAX_NAME_LENGTH),
  pronunciation: buildTextSchema(MAX_PRONUNCIATION_LENGTH),
});

/** `player` is null for a new player. */
export function buildPlayerFormValues(player, clip) {
  return {
    jersey: String(player?.jersey ?? ''),
    firstName: player?.firstName ?? '',
    lastName: player?.lastName ?? '',
    position: player?.position ?? null,
    photoPath: player?.photoPath ?? null,
    announceEnabled: player?.announceEnabled ?? true,
    pronunciation: player?.pronunciation ?? '',
    clip,
  };
}

/** The draft as typed so far, valid or not, for display. An invalid number reads as none. */
export function buildPlayerDraft(formValues) {
  const draft = playerSchema.cast(formValues, { assert: false });
  return { ...draft, jersey: Number.isNaN(draft.jersey) ? null : draft.jersey };
}
