import { shallowEqual } from 'react-redux';

import { playbackChanged } from '../../playback/playbackSlice';
import { selectOpenedGame } from '../gameSelectors';
import { buildIntroRequest, selectCurrentIntro } from './gameRequests';
import { handleRemoteCommand } from './remoteCommands';

/**
 * Connects the playback controller to the store and the device, whether or not a screen is
 * mounted. Returns a function that disconnects it.
 */
export function startGamePlayback(store, services) {
  const { playbackController, audioPlayer, backgroundAudio, appLifecycle } = services;
  const { dispatch, getState } = store;
  let gameId = null;
  let intro = null;

  function cancelOutdatedAudio(hasGameChanged) {
    const { source, playerId } = playbackController.getState();
    const hasBatterChanged = source === 'intro' && playerId !== intro?.player.id;
    if (hasBatterChanged || (hasGameChanged && source !== 'preview')) {
      playbackController.cancel();
    }
  }

  function handleStoreChange() {
    const nextGameId = selectOpenedGame(getState())?.id ?? null;
    const nextIntro = selectCurrentIntro(getState());
    const hasGameChanged = nextGameId !== gameId;
    if (!hasGameChanged && shallowEqual(nextIntro, intro)) {
      return;
    }
    gameId = nextGameId;
    intro = nextIntro;
    playbackController.setUpcomingRequest(intro && buildIntroRequest(dispatch, intro));
    cancelOutdatedAudio(hasGameChanged);
    if (hasGameChanged && gameId) {
      backgroundAudio.startForegroundService();
    } else if (hasGameChanged) {
      backgroundAudio.stopForegroundService();
      playbackController.releaseAudio();
    }
  }

  // Android refuses the service while the app is in the background, as after a launch by a
  // speaker button, so it is requested again whenever the app becomes visible.
  function handleLifecycleChange({ isForeground }) {
    if (isForeground && gameId) {
      backgroundAudio.startForegroundService();
    }
  }

  function handlePlayerEvent(event) {
    if (event.type === 'remoteCommand') {
      dispatch(handleRemoteCommand(event.command));
    }
  }

  const unsubscribeFunctions = [
    playbackController.addStateListener(playback => dispatch(playbackChanged(playback))),
    store.subscribe(handleStoreChange),
    appLifecycle.addListener(handleLifecycleChange),
    audioPlayer.addListener(handlePlayerEvent),
    // A call or a speaker disconnect pauses. Only the operator resumes.
    backgroundAudio.addListener(playbackController.pause),
  ];
  handleStoreChange();

  return () => {
    unsubscribeFunctions.forEach(unsubscribe => unsubscribe());
    playbackController.setUpcomingRequest(null);
    playbackController.cancel();
  };
}
