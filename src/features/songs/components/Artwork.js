import { Image, StyleSheet, View } from 'react-native';

import { RADIUS } from '../../../theme/theme';
import { useArtworkUrl } from '../useArtworkUrl';
import { DrawnArtwork } from './DrawnArtwork';

// Two pixel sizes serve every layout, so screens share cached images.
const MAX_THUMBNAIL_SIZE = 64;
const THUMBNAIL = { sizePx: 192, defaultRadius: RADIUS.pill };
const COVER = { sizePx: 512, defaultRadius: RADIUS.control };

export function Artwork({ libraryItemId, size, radius }) {
  const { sizePx, defaultRadius } = size <= MAX_THUMBNAIL_SIZE ? THUMBNAIL : COVER;
  const url = useArtworkUrl(libraryItemId, sizePx);
  const frame = { width: size, height: size, borderRadius: radius ?? defaultRadius };

  return (
    <View aria-hidden style={[styles.artwork, frame]}>
      {url ? (
        <Image source={{ uri: url }} style={frame} testID="library-artwork" />
      ) : (
        <DrawnArtwork seed={libraryItemId} size={size} />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  artwork: { overflow: 'hidden' },
});
