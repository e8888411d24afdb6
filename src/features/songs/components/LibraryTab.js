import { useNavigation } from '@react-navigation/native';
import { useMemo } from 'react';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { formatCount } from '../../../utils/formatCount';
import { AlbumTile } from './AlbumTile';
import { CollectionRow } from './CollectionRow';
import { NoResults } from './NoResults';
import { SectionedList } from './SectionedList';
import { SongList } from './SongList';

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
  const sections = useMemo(() => buildSections(library, kind, query), [library, kind, query]);

  function renderCollection(collection, width) {
    const { collectionId } = collection;
    const handlePress = () =>
      navigation.navigate('SongCollection', { clipRequest, kind, collectionId });
    return kind === 'albums' ? (
      <AlbumTile album={collection} size={width} onPress={handlePress} />
    ) : (
      <CollectionRow kind={kind} collection={collection} onPress={handlePress} />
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
  const listProps = { sections, query, isAlphabetical: query === '' };
  if (kind === 'songs') {
    return <SongList {...listProps} clipRequest={clipRequest} />;
  }
  const columnCount = kind === 'albums' ? 2 : 1;
  return <SectionedList {...listProps} renderItem={renderCollection} columnCount={columnCount} />;
}
