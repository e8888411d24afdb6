import { View } from 'react-native';
import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { useServices } from '../../../store/ServicesContext';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { SPORTS } from '../../sports/sports';
import { periodStepped, scoreStepped } from '../activeGamesSlice';
import { formatOpponent, formatPeriod } from '../gameText';
import { findAdjacentPeriod } from '../scoreboard';

const HALF_TAGS = {
  top: { icon: 'triangle', label: 'Top' },
  bottom: { icon: 'triangle-down', label: 'Bot' },
};

function HalfTag({ half }) {
  const styles = useStyles();
  return (
    <View style={styles.halfTag}>
      <Icon name={HALF_TAGS[half].icon} size={12} color="accentText" />
      <AppText variant="captionStrong" color="accentText" allowFontScaling={false}>
        {HALF_TAGS[half].label}
      </AppText>
    </View>
  );
}

function Counter({
  label,
  value,
  tag,
  spokenValue,
  stepLabels,
  canDecrease,
  canIncrease = true,
  isCompact,
  onStep,
}) {
  const styles = useStyles();
  return (
    <View style={styles.counter}>
      <View
        accessible
        aria-label={spokenValue}
        style={[styles.readout, isCompact && styles.compactReadout]}
      >
        {!(isCompact && tag) && (
          <AppText variant="label" color="textMuted" numberOfLines={1} style={styles.label}>
            {label}
          </AppText>
        )}
        <View style={styles.valueRow}>
          {tag}
          <AppText variant={isCompact ? 'heading' : 'hero'} isTabular allowFontScaling={false}>
            {value}
          </AppText>
        </View>
      </View>
      <View style={styles.buttons}>
        <IconButton
          label={stepLabels[0]}
          icon="minus"
          disabled={!canDecrease}
          onPress={() => onStep(-1)}
        />
        <IconButton
          label={stepLabels[1]}
          icon="plus"
          disabled={!canIncrease}
          onPress={() => onStep(1)}
        />
      </View>
    </View>
  );
}

export function Scoreboard({ game, team, isCompact }) {
  const styles = useStyles();
  const dispatch = useDispatch();
  const { haptics } = useServices();
  const { periodLabel, hasHalves } = SPORTS[team.sport];
  const periodNoun = hasHalves ? 'half inning' : periodLabel.toLowerCase();

  function dispatchStep(action) {
    dispatch(action);
    haptics.triggerSelection();
  }

  const renderScore = (field, teamName) => (
    <Counter
      label={teamName}
      value={game[field]}
      spokenValue={`${teamName} ${game[field]}`}
      stepLabels={[`Subtract 1 from ${teamName}`, `Add 1 to ${teamName}`]}
      canDecrease={game[field] > 0}
      isCompact={isCompact}
      onStep={step => dispatchStep(scoreStepped({ teamId: team.id, field, step }))}
    />
  );

  return (
    <Card style={[styles.card, isCompact && styles.compactCard]}>
      {renderScore('usScore', team.name)}
      <View style={styles.divider} />
      <Counter
        label={periodLabel}
        value={game.period}
        tag={hasHalves && <HalfTag half={game.half} />}
        spokenValue={formatPeriod(game, team.sport)}
        stepLabels={[`Previous ${periodNoun}`, `Next ${periodNoun}`]}
        canDecrease={findAdjacentPeriod(game, -1) !== null}
        canIncrease={findAdjacentPeriod(game, 1) !== null}
        isCompact={isCompact}
        onStep={step => dispatchStep(periodStepped({ teamId: team.id, step }))}
      />
      <View style={styles.divider} />
      {renderScore('themScore', formatOpponent(game))}
    </Card>
  );
}

const useStyles = createStylesHook(colors => ({
  card: { flexDirection: 'row', paddingHorizontal: 0, paddingVertical: 10 },
  compactCard: { paddingVertical: 6 },
  counter: { flex: 1, alignItems: 'center' },
  readout: { alignSelf: 'stretch', alignItems: 'center', paddingHorizontal: SPACING.xs },
  compactReadout: {
    flexDirection: 'row',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingBottom: 2,
  },
  label: { flexShrink: 1, letterSpacing: 0.6 },
  valueRow: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  halfTag: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 2,
    paddingHorizontal: 6,
    paddingVertical: 2,
    borderRadius: RADIUS.tag,
    backgroundColor: colors.accentSubtle,
  },
  buttons: { flexDirection: 'row', gap: 6 },
  divider: { width: 1, marginVertical: SPACING.md, backgroundColor: colors.border },
}));
