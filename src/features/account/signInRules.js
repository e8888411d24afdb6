import { object, string } from 'yup';

export const CODE_LENGTH = 6;
export const RESEND_DELAY_SEC = 60;
export const INVALID_EMAIL_MESSAGE = 'Enter an address like coach@example.com.';

const MAX_EMAIL_LENGTH = 254;
const EMAIL_PATTERN = /^[^\s@]+@[^\s@]+\.[^\s@.]+$/;
const WHOLE_CODE_PATTERN = /\b\d{3}[\s-]?\d{3}\b/;

export const emailFormSchema = object({
  email: string()
    .trim()
    .lowercase()
    .max(MAX_EMAIL_LENGTH, INVALID_EMAIL_MESSAGE)
    .matches(EMAIL_PATTERN, INVALID_EMAIL_MESSAGE),
});

/** Returns the digits of the code field. A pasted code, even in a sentence, replaces typed digits. */
export function parseSignInCode(text, previousCode) {
  const insertedText = text.startsWith(previousCode) ? text.slice(previousCode.length) : text;
  const [codeText] = WHOLE_CODE_PATTERN.exec(insertedText) ?? [text];
  return codeText.replace(/\D/g, '').slice(0, CODE_LENGTH);
}
