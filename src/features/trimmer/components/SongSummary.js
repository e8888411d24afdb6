import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { SPACING } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { Artwork } from '../../songs/components/Artwork';
import { selectClipStatus } from '../../songs/songsSlice';

const NOTICE_BY_STATUS = {
  missing: {
    title: 'Song missing',
    message: 'Put it back on this phone to keep these times, or tap Change to pick another.',
  },
  noPermission: {
    title: 'Music access is off',
    message: 'Your times are kept. Tap Change to let Fanfare use your music.',
  },
};

/** The song of `clip`, and the reason if it cannot play now. */
export function SongSummary({ clip, isCompact, onChangePress }) {
  const notice = NOTICE_BY_STATUS[useSelector(state => selectClipStatus(state, clip.id))];
  return (
    <>
      <View style={styles.row}>
        <Artwork libraryItemId={clip.libraryItemId} size={isCompact ? 48 : 64} />
        <View accessible style={styles.texts}>
          <AppText variant="title" numberOfLines={1}>
            {clip.title}
          </AppText>
          <AppText variant="caption" color="textMuted" numberOfLines={1}>
            {clip.artist} · {formatTime(Math.floor(clip.durationSec))}
          </AppText>
        </View>
        <Button label="Change" variant="outline" isSmall onPress={onChangePress} />
      </View>
      {notice && <Notice tone="danger" {...notice} />}
    </>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1 },
});
