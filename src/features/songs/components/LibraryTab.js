import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatCount } from '../../../utils/formatCount';
import { useSongRenderer } from '../useSongRenderer';
import { AlbumTile } from './AlbumTile';
import { CollectionRow } from './CollectionRow';
import { NoResults } from './NoResults';
import { SectionedList } from './SectionedList';

function buildSections(library, kind, query) {
  if (query === '') {
    return library.getSections(kind);
  }
  const items = library.searchItems(kind, query);
  return items.length === 0 ? [] : [{ title: formatCount(items.length, 'result'), items }];
}

/** The songs, albums, artists or playlists that match `query`. */
export function LibraryTab({ library, kind, query, clipRequest, onShowSongs }) {
  const navigation = useNavigation();
  const renderSong = useSongRenderer(clipRequest);
  const sections = useMemo(() => buildSections(library, kind, query), [library, kind, query]);

  function renderCollection(collection, width) {
    const { collectionId } = collection;
    const handlePress = () =>
      navigation.navigate('SongCollection', { clipRequest, kind, collectionId });
    return kind === 'albums' ? (
      <AlbumTile album={collection} size={width} onPress={handlePress} />
    ) : (
      <CollectionRow collection={collection} isArtist={kind === 'artists'} onPress={handlePress} />
    );
  }

  if (sections.length === 0 && query !== '') {
    const songMatchCount = kind === 'songs' ? 0 : library.searchItems('songs', query).length;
    return <NoResults kind={kind} songMatchCount={songMatchCount} onShowSongs={onShowSongs} />;
  }
  if (sections.length === 0) {
    return (
      <EmptyState
        icon="playlist-music"
        title="No playlists"
        message="Playlists that your music app shares with this phone show up here. All of your music is under Songs."
      >
        <Button label="Browse songs" onPress={onShowSongs} />
      </EmptyState>
    );
  }
  return (
    <SectionedList
      sections={sections}
      query={query}
      renderItem={kind === 'songs' ? renderSong : renderCollection}
      columnCount={kind === 'albums' ? 2 : 1}
      isAlphabetical={query === ''}
    />
  );
}
