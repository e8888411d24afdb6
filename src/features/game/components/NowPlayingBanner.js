import { View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { IconButton } from '../../../components/IconButton';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { selectPlayback } from '../../playback/playbackSlice';
import { selectClip } from '../../records/recordSelectors';
import { playTeamMusic, stopPlayback } from '../transport/transportCommands';

export function NowPlayingBanner() {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { mode, source, clipId } = useSelector(selectPlayback);
  const clip = useSelector(state => selectClip(state, clipId));
  const isPaused = mode === 'paused';

  return (
    <View style={styles.banner}>
      <View accessible style={styles.texts}>
        <AppText variant="tag" color="accentText" maxFontSizeMultiplier={1.15}>
          {isPaused ? 'Paused' : 'Now playing'}
        </AppText>
        <AppText variant="captionStrong" numberOfLines={1} maxFontSizeMultiplier={1.15}>
          {clip?.title}
        </AppText>
      </View>
      {isPaused && (
        <IconButton
          label="Resume music"
          icon="play"
          style={styles.button}
          onPress={() => dispatch(playTeamMusic(source))}
        />
      )}
      <IconButton
        label="Stop music"
        icon="stop"
        isAccent
        style={styles.button}
        onPress={() => dispatch(stopPlayback())}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  banner: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingLeft: SPACING.md,
    borderRadius: RADIUS.pill,
    borderWidth: 1,
    borderColor: colors.accent,
    backgroundColor: colors.accentSubtle,
  },
  texts: { flex: 1 },
  button: { width: 52, borderRadius: RADIUS.pill - 1 },
}));
