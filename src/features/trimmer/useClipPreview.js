import { useCallback, useEffect, useEffectEvent, useId, useRef } from 'react';
import { useSharedValue } from 'react-native-reanimated';

import { usePlaybackPosition } from '../playback/usePlaybackPosition';
import { usePreviewPlayback } from '../playback/usePreviewPlayback';

const END_PREVIEW_SEC = 3;

/**
 * Plays the draft `clip`. An edit during playback replays the part that it changed: the last 3 s
 * after a move of the end, and otherwise the whole clip.
 */
export function useClipPreview(clip, { isDragging, lastEdit }) {
  const previewId = useId();
  const { activePreviewId, startPreview, stopPreview } = usePreviewPlayback();
  const isPlaying = activePreviewId === previewId;
  const sharedPositionSec = useSharedValue(clip.startSec);
  const wasPlayingAtDragStartRef = useRef(false);

  usePlaybackPosition(
    useCallback(positionSec => sharedPositionSec.set(positionSec), [sharedPositionSec]),
  );

  function playFrom(fromSec) {
    sharedPositionSec.set(fromSec);
    startPreview({ previewId, clip, fromSec });
  }

  const replayAfterEdit = useEffectEvent(() => {
    if (isDragging) {
      // The clip can reach its end before the drag does.
      wasPlayingAtDragStartRef.current = isPlaying;
    } else if (isPlaying || wasPlayingAtDragStartRef.current) {
      wasPlayingAtDragStartRef.current = false;
      const endPreviewStartSec = Math.max(clip.startSec, clip.endSec - END_PREVIEW_SEC);
      playFrom(lastEdit.target === 'end' ? endPreviewStartSec : clip.startSec);
    }
  });

  useEffect(() => {
    replayAfterEdit();
  }, [isDragging, lastEdit]);

  const togglePlayback = () => (isPlaying ? stopPreview() : playFrom(clip.startSec));
  return { isPlaying, sharedPositionSec, togglePlayback };
}
