import { startAccountSync } from './features/account/startAccountSync';
import { closeExpiredGame } from './features/game/gameCommands';
import { startGamePlayback } from './features/game/transport/startGamePlayback';
import { createPlaybackController } from './features/playback/playbackController';
import { createSongCatalog } from './features/songs/songCatalog';
import { startSongMonitor } from './features/songs/startSongMonitor';
import { loadStoredState } from './features/storage/loadCommands';
import { startWatchSync } from './features/watch/startWatchSync';
import { createStore } from './store/createStore';
import { createPersistence } from './store/persistence';
import { selectIsStoreReady } from './store/storageStatusSlice';

function startForegroundTasks(store, { appLifecycle, persistence }) {
  return appLifecycle.addListener(({ isForeground }) => {
    // Retries a failed write, also on the way to the background.
    persistence.flushWrites();
    if (isForeground) {
      store.dispatch(closeExpiredGame());
    }
  });
}

const PROCESSES_NEEDING_STORED_STATE = [
  startSongMonitor,
  startGamePlayback,
  startAccountSync,
  startForegroundTasks,
];

/**
 * Builds everything that runs outside React, so that the watch and the lock screen work with no
 * screen mounted. `platformServices` comes from the entry point.
 */
export function createApplication(platformServices) {
  const services = {
    ...platformServices,
    persistence: createPersistence(platformServices.storage),
    playbackController: createPlaybackController(platformServices),
    songCatalog: createSongCatalog(platformServices.musicLibrary),
  };
  const store = createStore(services);

  const stopFunctions = [startWatchSync(store, services)];
  let hasLoaded = false;
  const unsubscribeFromLoad = store.subscribe(() => {
    if (!hasLoaded && selectIsStoreReady(store.getState())) {
      hasLoaded = true;
      stopFunctions.push(...PROCESSES_NEEDING_STORED_STATE.map(start => start(store, services)));
    }
  });
  store.dispatch(loadStoredState());

  function stopApplication() {
    unsubscribeFromLoad();
    stopFunctions.forEach(stopProcess => stopProcess());
  }

  return { store, services, stopApplication };
}
