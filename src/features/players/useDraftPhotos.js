import { useEffect, useRef } from 'react';
import { useDispatch } from 'react-redux';

import { useServices } from '../../store/ServicesContext';
import { releasePhotos } from './photoCommands';

/**
 * Returns `pickPhoto(source)`, with the result of `photos.pickPhoto`. When the caller unmounts, each
 * picked file that was not saved with a player is deleted.
 */
export function useDraftPhotos() {
  const dispatch = useDispatch();
  const { photos } = useServices();
  const pickedFileNames = useRef([]).current;

  useEffect(
    () => () => {
      dispatch(releasePhotos(pickedFileNames));
    },
    [dispatch, pickedFileNames],
  );

  return async function pickPhoto(source) {
    const result = await photos.pickPhoto(source);
    if (result.status === 'picked') {
      pickedFileNames.push(result.fileName);
    }
    return result;
  };
}
