import { string } from 'yup';

/** A yup schema for one line of typed text: trimmed, single-spaced, at most `maxLength` characters. */
export function buildTextSchema(maxLength) {
  return string()
    .ensure()
    .transform(text => text.normalize('NFC').replace(/\s+/g, ' ').trim())
    .test(
      'maxLength',
      `Use ${maxLength} characters or fewer.`,
      text => Array.from(text).length <= maxLength,
    );
}
