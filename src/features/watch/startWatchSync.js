export function startWatchSync(store, { watchConnection }) {
  return watchConnection.addListener(() => {});
}
