// The messages are described in docs/watch.md. WatchProtocol.swift and WatchProtocol.kt mirror them.

export const PROTOCOL_VERSION = 1;
export const COMMAND_ACTIONS = ['requestState', 'play', 'pause', 'next', 'stop'];

function parseJson(text) {
  try {
    return JSON.parse(text);
  } catch {
    return null;
  }
}

/**
 * Returns `{commandId, action, batterKey}`. For a malformed payload or another protocolVersion,
 * `action` is null, and so is `commandId` if it is unreadable.
 */
export function decodeCommand(payload) {
  const { protocolVersion, commandId, action, batterKey } = parseJson(payload) ?? {};
  const hasCommandId = typeof commandId === 'string' && commandId !== '';
  const isValid =
    hasCommandId && protocolVersion === PROTOCOL_VERSION && COMMAND_ACTIONS.includes(action);
  return { commandId: hasCommandId ? commandId : null, action: isValid ? action : null, batterKey };
}

export function encodeState(stateFields) {
  return JSON.stringify({ protocolVersion: PROTOCOL_VERSION, ...stateFields });
}
