import {
  goToNextBatter,
  goToPreviousBatter,
  stopPlayback,
  togglePlayback,
} from './transportCommands';

// 'play' toggles because the audio player is paused during an announcement, so the lock screen
// shows Play at that time.
const GAME_COMMANDS = {
  play: togglePlayback,
  togglePlayPause: togglePlayback,
  stop: stopPlayback,
  next: goToNextBatter,
  previous: goToPreviousBatter,
};

/** Handles a lock-screen, headset or speaker button. */
export function handleRemoteCommand(command) {
  return (dispatch, _getState, { playbackController }) => {
    if (playbackController.getState().source === 'preview') {
      playbackController.cancel();
    } else if (command === 'pause') {
      // Headsets send 'pause' when they are taken off, so it never starts or resumes audio.
      playbackController.pause();
    } else {
      dispatch(GAME_COMMANDS[command]());
    }
  };
}
