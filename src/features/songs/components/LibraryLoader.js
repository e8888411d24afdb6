import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SkeletonRows } from '../../../components/SkeletonRows';
import { invalidateLibrary } from '../libraryCommands';
import { ADD_SONGS_ADVICE } from '../musicAdvice';
import { useSongLibrary } from '../useSongLibrary';
import { LibraryBrowser } from './LibraryBrowser';

/** Shows the library, or the reason that there is nothing to choose from. Requires permission. */
export function LibraryLoader({ clipRequest }) {
  const dispatch = useDispatch();
  const { library, hasFailed } = useSongLibrary();
  const [isShowingUnplayable, setIsShowingUnplayable] = useState(false);
  const reloadLibrary = () => dispatch(invalidateLibrary());

  if (hasFailed) {
    return (
      <EmptyState
        icon="alert-circle-outline"
        title="Your music didn’t load"
        message="The phone may be busy updating its music library. Your players’ songs are unchanged."
      >
        <Button label="Try again" onPress={reloadLibrary} />
      </EmptyState>
    );
  }
  if (library === null) {
    return <SkeletonRows label="Loading your music" />;
  }
  if (library.songs.length === 0) {
    return (
      <EmptyState
        icon="music-note-plus"
        title="No songs on this phone"
        message={`${ADD_SONGS_ADVICE} Songs inside streaming apps can’t play in other apps.`}
      >
        <Button label="Check again" onPress={reloadLibrary} />
      </EmptyState>
    );
  }
  if (library.isComplete && !library.hasPlayableSong && !isShowingUnplayable) {
    return (
      <EmptyState
        icon="cloud-download-outline"
        title="No playable songs"
        message={`Cloud and subscription songs can’t play in other apps. ${ADD_SONGS_ADVICE}`}
      >
        <Button label="Check again" onPress={reloadLibrary} />
        <Button label="See my songs" variant="plain" onPress={() => setIsShowingUnplayable(true)} />
      </EmptyState>
    );
  }
  return <LibraryBrowser library={library} clipRequest={clipRequest} />;
}
