import { Platform } from 'react-native';

export const ADD_SONGS_ADVICE = Platform.select({
  ios: 'Buy a song in the iTunes Store and download it, or sync your own music from a computer.',
  default: 'Buy a song as an MP3 and download it, or copy your own music from a computer.',
});

const CLOUD_ADVICE = {
  icon: 'cloud-outline',
  title: 'Not on this phone yet',
  message:
    'This song is only in the cloud, and the field may have no signal. Download it in your music app, then come back.',
};

const PROTECTED_ADVICE = {
  icon: 'lock-outline',
  title: 'This song is protected',
  message: `Downloads from a music subscription can’t play in other apps, so you need a copy that you own.\n\n${ADD_SONGS_ADVICE}`,
};

/** Returns the `{icon, title, message}` that explain why `song` is not playable. */
export function getUnplayableAdvice(song) {
  return song.unplayableReason === 'protected' ? PROTECTED_ADVICE : CLOUD_ADVICE;
}
