import { emailFormSchema, parseSignInCode } from './signInRules';

test.each([
  ['04', '0', '04'],
  ['0', '04', '0'],
  ['04a', '04', '04'],
  ['042917', '04291', '042917'],
  ['0429178', '042917', '042917'],
  [' 042 917\n', '', '042917'],
  ['042-917', '', '042917'],
  ['For 10 minutes, your code is 042917.', '', '042917'],
  ['12042917', '12', '042917'],
])('parses %j after %j as %j', (text, previousCode, expectedCode) => {
  expect(parseSignInCode(text, previousCode)).toBe(expectedCode);
});

test.each([
  '',
  'coach',
  'coach@example',
  'coach@example.',
  'co ach@example.com',
  'a@b@example.com',
])('rejects the email address %j', email => {
  expect(emailFormSchema.isValidSync({ email })).toBe(false);
});
