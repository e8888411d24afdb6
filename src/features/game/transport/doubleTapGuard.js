const DOUBLE_TAP_WINDOW_MS = 300;
const GUARDED_COMMAND_NAMES = ['play', 'next'];

// Keyed by controller so that each application instance has its own history. It is not in the
// store because a dispatch before Play would delay the sound.
const lastCommands = new WeakMap();

/** Records `commandName`, or returns false if it only repeats a Play or Next within 300 ms. */
export function acceptCommand(playbackController, commandName) {
  const lastCommand = lastCommands.get(playbackController);
  const timeMs = Date.now();
  const isDoubleTap =
    GUARDED_COMMAND_NAMES.includes(commandName) &&
    lastCommand?.commandName === commandName &&
    Math.abs(timeMs - lastCommand.timeMs) < DOUBLE_TAP_WINDOW_MS;
  if (!isDoubleTap) {
    lastCommands.set(playbackController, { commandName, timeMs });
  }
  return !isDoubleTap;
}
