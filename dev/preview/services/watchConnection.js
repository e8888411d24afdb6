/** A browser has no paired watch, so no command arrives and published state has no receiver. */
export function createPreviewWatchConnection() {
  return {
    addListener: () => () => {},
    publishState() {},
  };
}
