import { useEffect } from 'react';

import { useServices } from '../../store/ServicesContext';

/** Calls `onPosition(positionSec)` at each progress event, without re-rendering the caller. */
export function usePlaybackPosition(onPosition) {
  const { playbackController } = useServices();

  useEffect(
    () => playbackController.addPositionListener(onPosition),
    [playbackController, onPosition],
  );
}
