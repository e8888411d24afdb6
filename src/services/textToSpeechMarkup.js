// Speech engines interpret SSML tags, [[embedded commands]], and sequences that start with a
// backtick, a backslash or a control character.
const COMMAND_CHARACTERS = /[<>[\]{}`\\\p{Cc}]/gu;

/** Returns `text` with its words intact and nothing that a speech engine would execute. */
export function removeSpeechMarkup(text) {
  return text.replace(COMMAND_CHARACTERS, ' ').replace(/&/g, ' and ').replace(/\s+/g, ' ').trim();
}
