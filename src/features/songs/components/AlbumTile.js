import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Touchable } from '../../../components/Touchable';
import { SPACING } from '../../../theme/theme';
import { Artwork } from './Artwork';

export function AlbumTile({ album, size, onPress }) {
  return (
    <Touchable aria-label={`${album.title}, ${album.artist}`} style={styles.tile} onPress={onPress}>
      <Artwork libraryItemId={album.songs[0].libraryItemId} size={size} />
      <AppText variant="bodyStrong" numberOfLines={2} style={styles.title}>
        {album.title}
      </AppText>
      <AppText variant="caption" color="textMuted" numberOfLines={1}>
        {album.artist}
      </AppText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tile: { paddingTop: SPACING.xs, paddingBottom: SPACING.md },
  title: { marginTop: 6 },
});
