import { toastShown } from '../../store/toastSlice';

const FAILURE_NOTICES = {
  songMissing: {
    title: 'Song missing',
    message: 'This phone can’t find or play that song. Choose another one.',
  },
  noPermission: {
    title: 'Music access is off',
    message: 'Allow Fanfare to use your music in Settings.',
  },
  speechFailed: {
    title: 'The announcer couldn’t speak',
    message: 'Check that an English voice is installed in your phone’s speech settings.',
  },
  sessionRefused: {
    title: 'Can’t play right now',
    message: 'End any call, open Fanfare on your phone and try again.',
  },
  playerFailed: {
    title: 'The song didn’t play',
    message: 'Try again. If it keeps happening, close and reopen Fanfare.',
  },
};

/** Returns the toast for an end reason, or null if that reason is not a failure. */
export function getFailureNotice(endReason) {
  return FAILURE_NOTICES[endReason] ?? null;
}

export function showFailureNotice(dispatch, endReason) {
  const notice = getFailureNotice(endReason);
  if (notice) {
    dispatch(toastShown(notice));
  }
}
