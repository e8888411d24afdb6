import { goToNextBatter, stopPlayback, toggleIntro } from '../game/transport/transportCommands';
import { selectWatchScreen } from './watchScreen';

// iOS can suspend a launch by the watch and resume it minutes later, when Play must not sound.
const COMMAND_TTL_MS = 5000;

const SUCCESS = { errorMessage: null };

/** Resolves to `{errorMessage}` once the decoded command has taken effect or been rejected. */
export function executeWatchCommand({ action, batterKey }, receivedAtMs) {
  return async (dispatch, getState) => {
    if (action === null) {
      return { errorMessage: 'Update Fanfare on your watch' };
    }
    if (action === 'requestState') {
      return SUCCESS;
    }
    if (action === 'stop') {
      await dispatch(stopPlayback());
      return SUCCESS;
    }

    const { notice, game } = selectWatchScreen(getState());
    if (notice) {
      return { errorMessage: notice.title };
    }
    if (batterKey !== game.batterKey) {
      return { errorMessage: `${game.batterName} is up now` };
    }
    if (Date.now() - receivedAtMs > COMMAND_TTL_MS) {
      return { errorMessage: 'Phone wasn’t ready. Try again.' };
    }

    if (action === 'next') {
      return dispatch(goToNextBatter());
    }
    // A Pause that arrives just after the intro has ended must not start it again.
    const shouldPlay = action === 'play';
    return shouldPlay === game.isIntroPlaying ? SUCCESS : dispatch(toggleIntro());
  };
}
