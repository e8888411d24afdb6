import { useMemo } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CollectionHeader } from '../components/CollectionHeader';
import { SongList } from '../components/SongList';
import { groupAlbums } from '../songGrouping';
import { sortByTitle } from '../songSorting';
import { useSongLibrary } from '../useSongLibrary';

function buildAlbumSections(songs) {
  return sortByTitle(groupAlbums(songs)).map(album => ({ title: album.title, items: album.songs }));
}

function CollectionSongs({ kind, collection, clipRequest }) {
  const sections = useMemo(
    () =>
      kind === 'artists' ? buildAlbumSections(collection.songs) : [{ items: collection.songs }],
    [kind, collection],
  );
  return (
    <SongList
      sections={sections}
      clipRequest={clipRequest}
      header={<CollectionHeader collection={collection} kind={kind} />}
    />
  );
}

/** The songs of one album, artist or playlist. */
export function SongCollectionScreen({ navigation, route }) {
  const { clipRequest, kind, collectionId } = route.params;
  const { library } = useSongLibrary();
  const collection = library?.findCollection(kind, collectionId);

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader label={clipRequest.ownerLabel} title="Choose a song" />
      {collection ? (
        <CollectionSongs collection={collection} kind={kind} clipRequest={clipRequest} />
      ) : (
        <EmptyState
          icon="music-note-off"
          title="No longer on this phone"
          message="These songs were removed or renamed in your music app."
        >
          <Button label="Back to your music" onPress={() => navigation.goBack()} />
        </EmptyState>
      )}
    </Screen>
  );
}
