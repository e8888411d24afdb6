import { useEffect, useState } from 'react';
import { useSelector } from 'react-redux';

import { useServices } from '../../store/ServicesContext';
import { selectLibraryVersion } from './songsSlice';

/** Returns `{library, hasFailed}`. During a reload, `library` is still the previous one. */
export function useSongLibrary() {
  const { songCatalog } = useServices();
  const libraryVersion = useSelector(selectLibraryVersion);
  const [library, setLibrary] = useState(songCatalog.getLastLibrary);
  const [failedVersion, setFailedVersion] = useState(null);

  useEffect(() => {
    let isCurrent = true;
    songCatalog
      .loadLibrary(firstPage => setLibrary(previousLibrary => previousLibrary ?? firstPage))
      .then(
        loadedLibrary => isCurrent && setLibrary(loadedLibrary),
        () => isCurrent && setFailedVersion(libraryVersion),
      );
    return () => {
      isCurrent = false;
    };
  }, [songCatalog, libraryVersion]);

  return { library, hasFailed: failedVersion === libraryVersion };
}
