import { memo } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../components/AppText';
import { SPACING, TYPOGRAPHY, createStylesHook } from '../../../theme/theme';
import { formatTime } from '../../../utils/formatTime';
import { calculatePercent, listRulerTicks } from '../viewport';

const TICK_WIDTH = 2;
const LABEL_WIDTH = 56;
// Larger labels would overlap. The marker buttons show the times at the full text size.
const MAX_LABEL_SCALE = 1.3;

/** The height to leave free below a Ruler, for its labels. */
export const RULER_LABEL_HEIGHT = SPACING.xs + TYPOGRAPHY.tag.lineHeight * MAX_LABEL_SCALE;

/** Ticks that fill the parent view, with their times below it. */
export const Ruler = memo(function RulerContent({ viewport, durationSec }) {
  const styles = useStyles();
  return (
    <View aria-hidden style={StyleSheet.absoluteFill}>
      {listRulerTicks(viewport, durationSec).map(({ timeSec, hasLabel }, index) => (
        <View
          key={index}
          style={[styles.column, { left: `${calculatePercent(timeSec, viewport)}%` }]}
        >
          <View style={[styles.tick, hasLabel && styles.labeledTick]} />
          {hasLabel && (
            <AppText
              variant="tag"
              color="textMuted"
              isCentered
              isTabular
              maxFontSizeMultiplier={MAX_LABEL_SCALE}
              style={styles.label}
            >
              {formatTime(timeSec)}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
});

const useStyles = createStylesHook(colors => ({
  column: {
    position: 'absolute',
    top: 0,
    bottom: 0,
    width: TICK_WIDTH,
    marginLeft: -TICK_WIDTH / 2,
    justifyContent: 'center',
  },
  tick: { height: '16%', borderRadius: 1, opacity: 0.22, backgroundColor: colors.text },
  labeledTick: { height: '36%', opacity: 0.4 },
  label: {
    position: 'absolute',
    top: '100%',
    left: (TICK_WIDTH - LABEL_WIDTH) / 2,
    width: LABEL_WIDTH,
    marginTop: SPACING.sm,
  },
}));
