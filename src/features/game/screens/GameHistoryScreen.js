import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../theme/theme';
import { selectTeam, selectTeamFinishedGames } from '../../records/recordSelectors';
import { DateTile } from '../../schedule/components/DateTile';
import { formatEventDate, formatEventTime } from '../../schedule/eventText';
import { RecordSummary } from '../components/RecordSummary';
import { buildResultTag, formatMatchup, formatResult } from '../gameText';

function ResultRow({ game, onPress }) {
  return (
    <RowCard
      aria-label={`${formatResult(game)} ${formatMatchup(game)}, ${formatEventDate(game.startedAt)}`}
      title={formatMatchup(game)}
      subtitle={formatEventTime(game.startedAt)}
      left={<DateTile date={game.startedAt} />}
      right={<Tag {...buildResultTag(game)} />}
      onPress={onPress}
    />
  );
}

export function GameHistoryScreen({ navigation, route }) {
  const { teamId } = route.params;
  const team = useSelector(state => selectTeam(state, teamId));
  const games = useSelector(state => selectTeamFinishedGames(state, teamId));
  return (
    <Screen>
      <ScreenHeader label={team.name} title="Past results" />
      <FlatList
        data={games}
        renderItem={({ item: game }) => (
          <ResultRow
            game={game}
            onPress={() => navigation.navigate('GameResult', { gameId: game.id })}
          />
        )}
        ListHeaderComponent={<RecordSummary teamId={teamId} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
