import { findAnnouncerVoice } from './textToSpeechVoice';

const buildVoice = overrides => ({ id: 'default', language: 'en-US', quality: 300, ...overrides });

test('prefers the highest quality', () => {
  const enhancedVoice = buildVoice({ id: 'enhanced', quality: 500 });
  expect(findAnnouncerVoice([buildVoice(), enhancedVoice], 'en-US')).toBe(enhancedVoice);
});

test.each([
  ['en-AU', 'en-AU'],
  ['es-MX', 'en-US'],
])('for deviceLocale %s prefers %s among equal voices', (deviceLocale, expectedLanguage) => {
  const voices = ['en-IN', 'en-US', 'en-AU'].map(language => buildVoice({ language }));
  expect(findAnnouncerVoice(voices, deviceLocale).language).toBe(expectedLanguage);
});

test.each([
  { networkConnectionRequired: true },
  { notInstalled: true },
  { language: 'de-DE' },
  { id: 'com.apple.speech.synthesis.voice.Zarvox' },
  { id: 'com.apple.eloquence.en-US.Grandpa' },
])('excludes a voice with %j', overrides => {
  expect(findAnnouncerVoice([buildVoice(overrides)], 'en-US')).toBeUndefined();
});
