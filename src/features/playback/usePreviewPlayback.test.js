import { NavigationContainer } from '@react-navigation/native';
import { renderHook } from '@testing-library/react-native';
import { Provider } from 'react-redux';

import { buildClip } from '../../../test/builders';
import { performAction } from '../../../test/renderApp';
import { startApplication } from '../../../test/startApplication';
import { startPlaybackGame } from '../../../test/startPlaybackGame';
import { ServicesContext } from '../../store/ServicesContext';
import { selectToast } from '../../store/toastSlice';
import { usePlaybackPosition } from './usePlaybackPosition';
import { usePreviewPlayback } from './usePreviewPlayback';

jest.useFakeTimers();

const PREVIEW = { previewId: 'draft', clip: buildClip({ id: undefined }) };

function renderPlaybackHook(useHook, { store, services }) {
  const wrapper = ({ children }) => (
    <Provider store={store}>
      <ServicesContext value={services}>
        <NavigationContainer>{children}</NavigationContainer>
      </ServicesContext>
    </Provider>
  );
  return renderHook(useHook, { wrapper });
}

async function startPreview(preview = PREVIEW) {
  const application = await startApplication({ data: { clips: [buildClip()] } });
  const hook = renderPlaybackHook(usePreviewPlayback, application);
  await performAction(() => hook.result.current.startPreview(preview));
  return { application, ...application.services, ...hook };
}

test('starts a draft clip at fromSec', async () => {
  const { audioPlayer } = await startPreview({ ...PREVIEW, fromSec: 54 });
  expect(audioPlayer.getAudibleTrack()).toEqual({
    url: 'library://song-1',
    positionSec: 54,
    volume: 1,
  });
});

test('reports activePreviewId until the clip ends', async () => {
  const { audioPlayer, result } = await startPreview();
  expect(result.current.activePreviewId).toBe('draft');
  await performAction(() => audioPlayer.advancePlayback(15));
  expect(result.current.activePreviewId).toBeNull();
});

test('togglePreview stops the active preview', async () => {
  const { audioPlayer, result } = await startPreview();
  await performAction(() => result.current.togglePreview(PREVIEW));
  expect(audioPlayer.getAudibleTrack()).toBeNull();
});

test('an interruption ends a preview instead of pausing it', async () => {
  const { backgroundAudio, result } = await startPreview();
  await performAction(() => backgroundAudio.interruptAudio());
  expect(result.current.activePreviewId).toBeNull();
});

test('unmounting stops the preview and returns audio to other apps', async () => {
  const { audioPlayer, backgroundAudio, unmount } = await startPreview();
  await performAction(unmount);
  expect(audioPlayer.url).toBeNull();
  expect(backgroundAudio.isSessionActive).toBe(false);
});

test('unmounting leaves an intro that replaced the preview playing', async () => {
  const game = await startPlaybackGame({ batterName: 'Ben' });
  const { result, unmount } = renderPlaybackHook(usePreviewPlayback, game);
  await performAction(() =>
    result.current.startPreview({ previewId: 'check', announcementText: 'Sound check' }),
  );
  await performAction(game.pressPlay);
  await performAction(unmount);
  expect(game.listAudibleSources()).toEqual(['library://ben']);
});

test('shows a toast when the song cannot be resolved', async () => {
  const clip = buildClip({ id: undefined, libraryItemId: 'deleted', title: 'Deleted' });
  const { application } = await startPreview({ previewId: 'draft', clip });
  expect(selectToast(application.store.getState()).title).toBe('Song missing');
});

test('usePlaybackPosition reports progress with no render and no store update', async () => {
  const { application, audioPlayer } = await startPreview();
  const onPosition = jest.fn();
  const usePosition = jest.fn(usePlaybackPosition);
  renderPlaybackHook(() => usePosition(onPosition), application);
  const stateBefore = application.store.getState();
  usePosition.mockClear();

  await performAction(() => audioPlayer.advancePlayback(0.1));

  expect(onPosition.mock.calls).toEqual([[42.05], [42.1]]);
  expect(usePosition).not.toHaveBeenCalled();
  expect(application.store.getState()).toBe(stateBefore);
});
