import { useCallback, useEffect, useState } from 'react';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Icon } from '../../../components/Icon';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { clampNumber } from '../../../utils/clampNumber';
import { formatTime } from '../../../utils/formatTime';
import { selectPlayback } from '../../playback/playbackSlice';
import { usePlaybackPosition } from '../../playback/usePlaybackPosition';
import { useBatterIntro } from '../useBatterIntro';

// Speech engines report no duration, so the announcement's segment fills by phase.
const ANNOUNCEMENT_FILL_BY_PHASE = { announcement: '50%', gap: '100%', clip: '100%' };

function selectIntroPhase(state) {
  const { source, phase } = selectPlayback(state);
  return source === 'intro' ? phase : null;
}

/** The fill follows each progress event on the UI thread; React renders once per second. */
function useClipProgress(clip, isClipActive) {
  const playedFraction = useSharedValue(0);
  const [remainingSec, setRemainingSec] = useState(null);

  usePlaybackPosition(
    useCallback(
      positionSec => {
        if (isClipActive) {
          const fraction = (positionSec - clip.startSec) / (clip.endSec - clip.startSec);
          playedFraction.value = clampNumber(fraction, 0, 1);
          setRemainingSec(Math.max(Math.ceil(clip.endSec - positionSec), 0));
        }
      },
      [clip, isClipActive, playedFraction],
    ),
  );

  useEffect(() => {
    if (!isClipActive) {
      playedFraction.value = 0;
      setRemainingSec(null);
    }
  }, [isClipActive, playedFraction]);

  const fillStyle = useAnimatedStyle(() => ({ transform: [{ scaleX: playedFraction.value }] }));
  return { remainingSec, fillStyle };
}

/** The At Bat card's song, time left and progress bar. */
export function IntroProgress({ player }) {
  const styles = useStyles();
  const { icon, text, clip, hasAnnouncement } = useBatterIntro(player);
  const phase = useSelector(selectIntroPhase);
  const { remainingSec, fillStyle } = useClipProgress(clip, clip !== null && phase === 'clip');

  return (
    <View style={styles.progress}>
      <View style={styles.songRow}>
        <Icon name={icon} size={18} color="onAccent" />
        <AppText variant="captionStrong" color="onAccent" numberOfLines={1} style={styles.song}>
          {clip ? `${clip.title} · ${clip.artist}` : text}
        </AppText>
        {clip && (
          <AppText variant="bodyStrong" color="onAccent" isTabular>
            {remainingSec === null
              ? formatTime(clip.endSec - clip.startSec)
              : `${formatTime(remainingSec)} left`}
          </AppText>
        )}
      </View>
      <View style={styles.bar}>
        {hasAnnouncement && (
          <View style={styles.segment}>
            <View style={[styles.fill, { width: ANNOUNCEMENT_FILL_BY_PHASE[phase] ?? 0 }]} />
          </View>
        )}
        {(clip || !hasAnnouncement) && (
          <View style={[styles.segment, styles.clipSegment]}>
            <Animated.View style={[styles.fill, fillStyle]} />
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  progress: { gap: 6 },
  songRow: { minHeight: 22, flexDirection: 'row', alignItems: 'center', gap: 6 },
  song: { flex: 1 },
  bar: { height: 8, flexDirection: 'row', gap: SPACING.xs },
  segment: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.round,
    backgroundColor: colors.onAccentSubtle,
  },
  clipSegment: { flex: 4.5 },
  fill: { flex: 1, transformOrigin: 'left', backgroundColor: colors.onAccent },
}));
