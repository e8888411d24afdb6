import { StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../theme/theme';
import { Artwork } from './Artwork';

const MOSAIC_TILE_COUNT = 4;

function listMosaicSongs(songs) {
  const songsByAlbum = new Map(songs.map(song => [song.album, song]));
  return [...songsByAlbum.values()].slice(0, MOSAIC_TILE_COUNT);
}

/** An artist's picture is round. A playlist that spans four albums shows their covers. */
export function CollectionArtwork({ kind, songs, size }) {
  const mosaicSongs = kind === 'playlists' ? listMosaicSongs(songs) : [];
  if (mosaicSongs.length < MOSAIC_TILE_COUNT) {
    const radius = kind === 'artists' ? RADIUS.round : undefined;
    return <Artwork libraryItemId={songs[0].libraryItemId} size={size} radius={radius} />;
  }
  return (
    <View style={[styles.mosaic, { width: size }]}>
      {mosaicSongs.map(({ libraryItemId }) => (
        <Artwork key={libraryItemId} libraryItemId={libraryItemId} size={size / 2} radius={0} />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  mosaic: { flexDirection: 'row', flexWrap: 'wrap', borderRadius: RADIUS.pill, overflow: 'hidden' },
});
