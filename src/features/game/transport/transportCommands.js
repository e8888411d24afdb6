import { toastShown } from '../../../store/toastSlice';
import { getFailureNotice, showFailureNotice } from '../../playback/failureNotices';
import { formatFullName } from '../../players/playerName';
import { batterAdvanced, batterSelected } from '../activeGamesSlice';
import { selectOpenedGame } from '../gameSelectors';
import { acceptCommand } from './doubleTapGuard';
import {
  buildIntroRequest,
  buildTeamMusicRequest,
  selectCurrentIntro,
  selectTeamMusic,
} from './gameRequests';

const SUCCESS = { errorMessage: null };

const buildResult = failure => ({ errorMessage: getFailureNotice(failure)?.title ?? null });

/**
 * Returns a thunk that runs `executeCommand` on the opened game. The screen, the lock screen,
 * speaker buttons and the watch all dispatch these thunks. Each resolves, once it has taken
 * effect, to `{errorMessage}`, which is null or short enough for the watch.
 */
function createCommand(commandName, executeCommand) {
  return async (dispatch, getState, { playbackController }) => {
    const state = getState();
    const game = selectOpenedGame(state);
    if (!game) {
      return { errorMessage: 'Start a game on your phone' };
    }
    if (!acceptCommand(playbackController, commandName)) {
      return SUCCESS;
    }
    return executeCommand({ dispatch, state, playbackController, teamId: game.teamId });
  };
}

function advanceBatter({ dispatch, playbackController, teamId }, step) {
  playbackController.cancel();
  dispatch(batterAdvanced({ teamId, step }));
  return SUCCESS;
}

function reportClipFailure({ dispatch, playbackController }, clipFailure) {
  playbackController.cancel();
  showFailureNotice(dispatch, clipFailure);
  return buildResult(clipFailure);
}

function reportNothingToPlay({ dispatch }, message) {
  const title = 'Nothing to play';
  dispatch(toastShown({ title, message }));
  return { errorMessage: title };
}

async function startIntro(context) {
  const { dispatch, state, playbackController } = context;
  const intro = selectCurrentIntro(state);
  if (!intro) {
    return reportNothingToPlay(context, 'Add a player to the lineup first.');
  }
  if (intro.clip || intro.announcementText) {
    return buildResult(await playbackController.start(buildIntroRequest(dispatch, intro)));
  }
  if (intro.clipFailure) {
    return reportClipFailure(context, intro.clipFailure);
  }
  advanceBatter(context, 1);
  const playerName = formatFullName(intro.player);
  return reportNothingToPlay(context, `Skipped ${playerName}, who has no song or announcement.`);
}

async function togglePause({ dispatch, playbackController }) {
  const failure = await playbackController.togglePause();
  showFailureNotice(dispatch, failure);
  return buildResult(failure);
}

function createToggleCommand(shouldToggleSource) {
  return createCommand('play', context => {
    const { source } = context.playbackController.getState();
    return shouldToggleSource(source) ? togglePause(context) : startIntro(context);
  });
}

/** Pauses or resumes the intro. With none in progress, starts it in place of any other audio. */
export const toggleIntro = () => createToggleCommand(source => source === 'intro');

/** Pauses or resumes whatever is in progress, team music too. With nothing, starts the intro. */
export const togglePlayback = () => createToggleCommand(source => source !== null);

export const stopPlayback = () =>
  createCommand('stop', ({ playbackController }) => {
    playbackController.stop();
    return SUCCESS;
  });

export const goToNextBatter = () => createCommand('next', context => advanceBatter(context, 1));

export const goToPreviousBatter = () =>
  createCommand('previous', context => advanceBatter(context, -1));

export const jumpToBatter = playerId =>
  createCommand('jump', ({ dispatch, playbackController, teamId }) => {
    playbackController.cancel();
    dispatch(batterSelected({ teamId, playerId }));
    return SUCCESS;
  });

/** `source` is 'preGame' or 'between'. Music that an interruption has paused resumes. */
export const playTeamMusic = source =>
  createCommand('teamMusic', async context => {
    const { dispatch, state, playbackController } = context;
    const playback = playbackController.getState();
    if (playback.source === source && playback.mode === 'paused') {
      return togglePause(context);
    }
    const teamMusic = selectTeamMusic(state, source);
    if (teamMusic.clipFailure) {
      return reportClipFailure(context, teamMusic.clipFailure);
    }
    if (!teamMusic.clip) {
      return reportNothingToPlay(context, 'Choose a song for this button first.');
    }
    return buildResult(await playbackController.start(buildTeamMusicRequest(dispatch, teamMusic)));
  });
