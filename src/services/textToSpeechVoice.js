// iOS lists novelty voices (Bells, Zarvox) and robotic screen-reader voices at normal quality.
const UNSUITABLE_VOICE_ID = /^com\.apple\.(speech\.synthesis\.voice|eloquence)\./;

function isUsableVoice({ id, language, networkConnectionRequired, notInstalled }) {
  const isOffline = !networkConnectionRequired && !notInstalled;
  return isOffline && language.split('-')[0] === 'en' && !UNSUITABLE_VOICE_ID.test(id);
}

/**
 * Returns the installed offline English voice of the highest quality, or undefined. Among equals
 * it prefers `deviceLocale`, then US English.
 */
export function findAnnouncerVoice(voices, deviceLocale) {
  const getLocaleRank = voice => ['en-US', deviceLocale].lastIndexOf(voice.language);
  const compareVoices = (left, right) =>
    right.quality - left.quality || getLocaleRank(right) - getLocaleRank(left);
  return voices.filter(isUsableVoice).sort(compareVoices)[0];
}
