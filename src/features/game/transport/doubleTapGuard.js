import { isWithinDoubleTapWindow } from '../../../utils/doubleTap';

const GUARDED_COMMAND_NAMES = ['play', 'next'];

// Keyed by controller so that each application instance has its own history. It is not in the
// store because a dispatch before Play would delay the sound.
const lastCommands = new WeakMap();

/** Records `commandName`, or returns false for the second tap of a double tap on Play or Next. */
export function acceptCommand(playbackController, commandName) {
  const lastCommand = lastCommands.get(playbackController);
  const isDoubleTap =
    GUARDED_COMMAND_NAMES.includes(commandName) &&
    lastCommand?.commandName === commandName &&
    isWithinDoubleTapWindow(lastCommand.timeMs);
  if (!isDoubleTap) {
    lastCommands.set(playbackController, { commandName, timeMs: Date.now() });
  }
  return !isDoubleTap;
}
