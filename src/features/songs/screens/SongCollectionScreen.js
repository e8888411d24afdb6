import { useMemo } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { CollectionHeader } from '../components/CollectionHeader';
import { SectionedList } from '../components/SectionedList';
import { groupAlbums } from '../songGrouping';
import { sortByTitle } from '../songSorting';
import { useSongLibrary } from '../useSongLibrary';
import { useSongRenderer } from '../useSongRenderer';

function buildAlbumSections(songs) {
  return sortByTitle(groupAlbums(songs)).map(album => ({ title: album.title, items: album.songs }));
}

function CollectionSongs({ collection, isArtist, clipRequest }) {
  const renderSong = useSongRenderer(clipRequest);
  const sections = useMemo(
    () => (isArtist ? buildAlbumSections(collection.songs) : [{ items: collection.songs }]),
    [collection, isArtist],
  );
  return (
    <SectionedList
      sections={sections}
      renderItem={renderSong}
      header={<CollectionHeader collection={collection} isArtist={isArtist} />}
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
        <CollectionSongs
          collection={collection}
          isArtist={kind === 'artists'}
          clipRequest={clipRequest}
        />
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
