import { useEffect, useState } from 'react';

import { useServices } from '../../store/ServicesContext';

// A row that scrolls past within this time requests nothing, so visible rows never wait behind it.
const REQUEST_DELAY_MS = 60;

/** Returns the URL of a song's artwork, or null while it loads and when there is none. */
export function useArtworkUrl(libraryItemId, sizePx) {
  const { songCatalog } = useServices();
  const [loadedArtwork, setLoadedArtwork] = useState(null);
  // Lists recycle rows, so the state may describe the row's previous song.
  const loadedUrl = loadedArtwork?.libraryItemId === libraryItemId ? loadedArtwork?.url : undefined;
  const url = loadedUrl ?? songCatalog.getCachedArtworkUrl(libraryItemId, sizePx);

  useEffect(() => {
    if (url !== undefined) {
      return undefined;
    }
    let isCurrent = true;
    const timeoutId = setTimeout(async () => {
      const artworkUrl = await songCatalog.loadArtworkUrl(libraryItemId, sizePx);
      if (isCurrent && artworkUrl) {
        setLoadedArtwork({ libraryItemId, url: artworkUrl });
      }
    }, REQUEST_DELAY_MS);
    return () => {
      isCurrent = false;
      clearTimeout(timeoutId);
    };
  }, [songCatalog, libraryItemId, sizePx, url]);

  return url ?? null;
}
