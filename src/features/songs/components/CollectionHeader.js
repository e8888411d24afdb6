import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING } from '../../../theme/theme';
import { formatCount } from '../../../utils/formatCount';
import { CollectionArtwork } from './CollectionArtwork';

export function CollectionHeader({ kind, collection }) {
  const { title, artist, songs } = collection;
  return (
    <View style={styles.header}>
      <CollectionArtwork kind={kind} songs={songs} size={156} />
      <AppText role="heading" variant="heading" isCentered numberOfLines={3} style={styles.title}>
        {title}
      </AppText>
      <AppText color="textMuted" isCentered>
        {[artist, formatCount(songs.length, 'song')].filter(Boolean).join(' · ')}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  header: { alignItems: 'center', padding: SPACING.sm, paddingBottom: SPACING.lg },
  title: { marginTop: SPACING.md },
});
