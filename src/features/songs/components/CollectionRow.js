import { View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { Touchable } from '../../../components/Touchable';
import { formatCount } from '../../../utils/formatCount';
import { CollectionArtwork } from './CollectionArtwork';
import { ROW_ARTWORK_SIZE, rowStyles } from './listLayout';

/** An artist or a playlist. */
export function CollectionRow({ kind, collection, onPress }) {
  const { title, songs } = collection;
  const songCountText = formatCount(songs.length, 'song');
  return (
    <Touchable aria-label={`${title}, ${songCountText}`} style={rowStyles.row} onPress={onPress}>
      <CollectionArtwork kind={kind} songs={songs} size={ROW_ARTWORK_SIZE} />
      <View style={rowStyles.texts}>
        <AppText variant="bodyStrong" numberOfLines={1}>
          {title}
        </AppText>
        <AppText variant="caption" color="textMuted">
          {songCountText}
        </AppText>
      </View>
      <Icon name="chevron-right" color="textMuted" />
    </Touchable>
  );
}
