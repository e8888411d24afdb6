import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef } from 'react';
import { useDispatch, useSelector } from 'react-redux';

import { useServices } from '../../store/ServicesContext';
import { buildTrack } from './buildTrack';
import { showFailureNotice } from './failureNotices';
import { selectPlayback } from './playbackSlice';

const selectActivePreviewId = state => selectPlayback(state).previewId;

function buildPreviewRequest(dispatch, { previewId, clip, announcementText, fromSec }) {
  return {
    source: 'preview',
    previewId,
    announcementText,
    track: clip ? buildTrack(dispatch, clip, fromSec) : null,
    metadata: { title: clip?.title ?? 'Announcer', artist: 'Preview' },
    onPhaseEnd: endReason => showFailureNotice(dispatch, endReason),
    onEnd: endReason => showFailureNotice(dispatch, endReason),
  };
}

/**
 * Plays previews for a screen, and stops them when that screen loses focus or unmounts.
 * A preview is `{previewId, clip?, announcementText?, fromSec?}`; `fromSec` starts inside the clip.
 */
export function usePreviewPlayback() {
  const dispatch = useDispatch();
  const { playbackController } = useServices();
  const activePreviewId = useSelector(selectActivePreviewId);
  const lastRequestRef = useRef(null);

  const startPreview = useCallback(
    preview => {
      lastRequestRef.current = buildPreviewRequest(dispatch, preview);
      playbackController.start(lastRequestRef.current);
    },
    [dispatch, playbackController],
  );

  // Audio that another screen, the watch or the lock screen has started since is left playing.
  const stopPreview = useCallback(() => {
    if (playbackController.isActiveRequest(lastRequestRef.current)) {
      playbackController.cancel();
    }
  }, [playbackController]);

  const togglePreview = useCallback(
    preview => {
      if (playbackController.getState().previewId === preview.previewId) {
        playbackController.cancel();
      } else {
        startPreview(preview);
      }
    },
    [playbackController, startPreview],
  );

  useFocusEffect(
    useCallback(
      () => () => {
        stopPreview();
        playbackController.releaseAudio();
      },
      [playbackController, stopPreview],
    ),
  );

  return { activePreviewId, startPreview, togglePreview, stopPreview };
}
