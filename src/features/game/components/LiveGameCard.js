import { View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { RADIUS, SPACING, createStylesHook } from '../../../theme/theme';
import { selectTeam } from '../../records/recordSelectors';
import { formatOpponent, formatPeriod } from '../gameText';
import { useResumeGame } from '../useResumeGame';

/** An active game's score, with Resume. */
export function LiveGameCard({ game, replacesScreen }) {
  const styles = useStyles();
  const resumeGame = useResumeGame();
  const team = useSelector(state => selectTeam(state, game.teamId));
  const scoreRows = [
    { key: 'us', name: team.name, score: game.usScore },
    { key: 'them', name: formatOpponent(game), score: game.themScore },
  ];

  return (
    <View style={styles.card}>
      <View style={styles.summary}>
        <View style={styles.row}>
          <View style={styles.liveDot} />
          <AppText variant="label" color="onAccent" numberOfLines={1} style={styles.flexibleText}>
            Live · {formatPeriod(game, team.sport)}
          </AppText>
        </View>
        {scoreRows.map(({ key, name, score }) => (
          <View key={key} accessible style={styles.row}>
            <AppText variant="title" color="onAccent" numberOfLines={1} style={styles.flexibleText}>
              {name}
            </AppText>
            <AppText variant="title" color="onAccent" isTabular>
              {score}
            </AppText>
          </View>
        ))}
      </View>
      <Button
        label="Resume"
        variant="onAccent"
        isSmall
        onPress={() => resumeGame(game.teamId, { replacesScreen })}
      />
    </View>
  );
}

const useStyles = createStylesHook(colors => ({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.card,
    backgroundColor: colors.accent,
  },
  summary: { flex: 1, gap: 2 },
  row: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  flexibleText: { flex: 1 },
  liveDot: { width: 8, height: 8, borderRadius: RADIUS.round, backgroundColor: colors.onAccent },
}));
