import { foldText } from './textFolding';

// Encoder padding makes two copies of one recording differ slightly in length.
const DURATION_TOLERANCE_SEC = 2;

/** Whether `song` is the recording that `clip` was trimmed from. Android reuses IDs after a rescan. */
export function hasSameTitleAndDuration(song, clip) {
  return (
    Math.abs(song.durationSec - clip.durationSec) <= DURATION_TOLERANCE_SEC &&
    foldText(song.title) === foldText(clip.title)
  );
}

/** Returns the playable song with the clip's title, artist and duration, or null. */
export function findRelinkTarget(songs, clip) {
  const getDurationDifference = song => Math.abs(song.durationSec - clip.durationSec);
  const candidates = songs.filter(
    song =>
      song.playable &&
      hasSameTitleAndDuration(song, clip) &&
      foldText(song.artist) === foldText(clip.artist),
  );
  // A clean edit and its explicit original share all three tags, and the audience is children.
  candidates.sort(
    (first, second) =>
      Number(first.isExplicit) - Number(second.isExplicit) ||
      getDurationDifference(first) - getDurationDifference(second),
  );
  return candidates[0] ?? null;
}
