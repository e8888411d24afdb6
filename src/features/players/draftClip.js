import { selectClip } from '../records/recordSelectors';

/**
 * The current version of an editor's clip. A clip that still has its ID is unedited, and its stored
 * record may have been relinked since the editor opened.
 */
export function selectCurrentClip(state, draftClip) {
  return selectClip(state, draftClip?.id) ?? draftClip;
}
