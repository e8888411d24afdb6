import { StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Card } from '../../../components/Card';
import { selectTeamFinishedGames } from '../../records/recordSelectors';
import { getOutcome } from '../scoreboard';

const COLUMN_LABELS = { won: 'Wins', lost: 'Losses', tied: 'Ties' };

/** The team's wins, losses and ties. */
export function RecordSummary({ teamId }) {
  const games = useSelector(state => selectTeamFinishedGames(state, teamId));
  return (
    <Card style={styles.card}>
      {Object.entries(COLUMN_LABELS).map(([outcome, label]) => {
        const gameCount = games.filter(game => getOutcome(game) === outcome).length;
        return (
          <View
            key={outcome}
            accessible
            aria-label={`${label}: ${gameCount}`}
            style={styles.column}
          >
            <AppText variant="display" isTabular>
              {gameCount}
            </AppText>
            <AppText variant="label" color="textMuted">
              {label}
            </AppText>
          </View>
        );
      })}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row' },
  column: { flex: 1, alignItems: 'center' },
});
