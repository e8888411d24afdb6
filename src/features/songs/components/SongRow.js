import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Tag } from '../../../components/Tag';
import { Touchable } from '../../../components/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { getUnplayableAdvice } from '../musicAdvice';
import { Artwork } from './Artwork';
import { ROW_ARTWORK_SIZE, rowStyles } from './listLayout';

const UNPLAYABLE_NOTE = 'Download in your music app first';

function TitleLine({ song, usageNote, color }) {
  return (
    <View style={styles.titleLine}>
      <View style={[styles.line, styles.title]}>
        <AppText variant="bodyStrong" color={color} numberOfLines={1} style={styles.shrinkable}>
          {song.title}
        </AppText>
        {song.isExplicit && <Icon name="alpha-e-box" size={18} color="textMuted" />}
      </View>
      {usageNote ? <Tag label={usageNote} /> : null}
    </View>
  );
}

function buildAccessibleLabel(song, ...details) {
  return [song.title, song.isExplicit && 'explicit', song.artist, ...details]
    .filter(Boolean)
    .join(', ');
}

function UnplayableSongRow({ song, onPress }) {
  return (
    <Touchable
      aria-label={buildAccessibleLabel(song, UNPLAYABLE_NOTE)}
      style={rowStyles.row}
      onPress={() => onPress(song)}
    >
      <View style={styles.dimmed}>
        <Artwork libraryItemId={song.libraryItemId} size={ROW_ARTWORK_SIZE} />
      </View>
      <View style={rowStyles.texts}>
        <TitleLine song={song} color="textMuted" />
        <AppText variant="caption" color="textMuted">
          {UNPLAYABLE_NOTE}
        </AppText>
      </View>
      <View style={styles.reasonIcon}>
        <Icon name={getUnplayableAdvice(song).icon} color="textMuted" />
      </View>
    </Touchable>
  );
}

function PlayableSongRow({ song, usageNote, isPreviewing, onPress, onPreviewPress }) {
  const duration = song.durationSec > 0 ? formatTime(Math.floor(song.durationSec)) : null;
  return (
    <View style={styles.line}>
      <Touchable
        aria-label={buildAccessibleLabel(song, duration, usageNote)}
        style={[rowStyles.row, styles.selectArea]}
        onPress={() => onPress(song)}
      >
        <Artwork libraryItemId={song.libraryItemId} size={ROW_ARTWORK_SIZE} />
        <View style={rowStyles.texts}>
          <TitleLine
            song={song}
            usageNote={usageNote}
            color={isPreviewing ? 'accentText' : 'text'}
          />
          <View style={styles.line}>
            <AppText
              variant="caption"
              color="textMuted"
              numberOfLines={1}
              style={styles.shrinkable}
            >
              {song.artist}
            </AppText>
            {duration && (
              <AppText
                variant="caption"
                color="textMuted"
                style={styles.duration}
              >{` · ${duration}`}</AppText>
            )}
          </View>
        </View>
      </Touchable>
      <IconButton
        label={`${isPreviewing ? 'Stop' : 'Preview'} ${song.title}`}
        icon={isPreviewing ? 'stop' : 'play'}
        isAccent={isPreviewing}
        disabled={duration === null}
        onPress={() => onPreviewPress(song)}
      />
    </View>
  );
}

export const SongRow = memo(props =>
  props.song.playable ? <PlayableSongRow {...props} /> : <UnplayableSongRow {...props} />,
);

const styles = StyleSheet.create({
  line: { flexDirection: 'row', alignItems: 'center' },
  selectArea: { flex: 1, paddingRight: SPACING.sm },
  titleLine: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', columnGap: 6 },
  title: { maxWidth: '100%', gap: SPACING.xs },
  shrinkable: { flexShrink: 1 },
  duration: { flexShrink: 0 },
  dimmed: { opacity: 0.35 },
  reasonIcon: { width: MIN_TOUCH_SIZE, alignItems: 'center', marginLeft: -SPACING.md },
});
