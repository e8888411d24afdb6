import { mixed, object } from 'yup';

import { buildTextSchema } from '../../utils/textSchema';
import { MAX_LINEUP_NAME_LENGTH, isNameTaken } from './lineupNames';
import { getIncludedPlayerIds } from './lineupSlots';

/** Game Setup lists lineups by name, so the name must differ from those of `otherLineups`. */
export function buildLineupSchema(otherLineups) {
  return object({
    name: buildTextSchema(MAX_LINEUP_NAME_LENGTH)
      .required('Enter a name for this lineup.')
      .test('unique', 'Another lineup has this name.', name => !isNameTaken(name, otherLineups)),
    slots: mixed().test(
      'hasPlayer',
      'Turn on at least one player.',
      slots => getIncludedPlayerIds(slots).length > 0,
    ),
  });
}
