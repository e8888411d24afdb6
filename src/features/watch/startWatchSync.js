import { createId } from '../../utils/createId';
import { executeWatchCommand } from './watchCommands';
import { decodeCommand, encodeState } from './watchProtocol';
import { selectWatchScreen } from './watchScreen';

// An open watch app polls every 4 s, so this covers at least the last several minutes.
const COMMAND_HISTORY_SIZE = 200;

/** Resolves once storage has loaded or failed to load. */
function waitForStorage(store) {
  return new Promise(resolve => {
    const unsubscribe = store.subscribe(resolveIfLoaded);
    function resolveIfLoaded() {
      if (selectWatchScreen(store.getState())) {
        unsubscribe();
        resolve();
      }
    }
    resolveIfLoaded();
  });
}

/**
 * Publishes what the watch shows and executes its commands, with no screen and no timer.
 * Returns a function that stops both.
 */
export function startWatchSync(store, { watchConnection }) {
  const launchId = createId();
  const resultsByCommandId = new Map();
  let sequenceNumber = 0;
  let publishedScreenJson = null;

  function encodeCurrentState(commandResult) {
    sequenceNumber += 1;
    const screen = selectWatchScreen(store.getState());
    return encodeState({ launchId, sequenceNumber, ...screen, commandResult });
  }

  function publishIfChanged() {
    const screen = selectWatchScreen(store.getState());
    const screenJson = JSON.stringify(screen);
    if (screen && screenJson !== publishedScreenJson) {
      publishedScreenJson = screenJson;
      watchConnection.publishState(encodeCurrentState(null));
    }
  }

  /** A repeated commandId gets the result of its first execution. */
  function executeOnce(command, receivedAtMs) {
    if (!resultsByCommandId.has(command.commandId)) {
      const resultPromise = store.dispatch(executeWatchCommand(command, receivedAtMs));
      resultsByCommandId.set(command.commandId, resultPromise);
    }
    if (resultsByCommandId.size > COMMAND_HISTORY_SIZE) {
      const [oldestCommandId] = resultsByCommandId.keys();
      resultsByCommandId.delete(oldestCommandId);
    }
    return resultsByCommandId.get(command.commandId);
  }

  async function handleCommand({ payload, sendReply }) {
    const receivedAtMs = Date.now();
    const command = decodeCommand(payload);
    await waitForStorage(store);
    const { errorMessage } = await executeOnce(command, receivedAtMs);
    sendReply(encodeCurrentState({ commandId: command.commandId, errorMessage }));
  }

  function handleConnectionChange() {
    publishedScreenJson = null;
    publishIfChanged();
  }

  const unsubscribeFunctions = [
    // Publishing from a microtask sends one message for the several dispatches of one command.
    store.subscribe(() => Promise.resolve().then(publishIfChanged)),
    watchConnection.addListener(event =>
      event.type === 'command' ? handleCommand(event) : handleConnectionChange(),
    ),
  ];
  return () => unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
}
