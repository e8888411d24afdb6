import { FlatList, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { RowCard } from '../../../components/RowCard';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Tag } from '../../../components/Tag';
import { SPACING } from '../../../theme/theme';
import { selectTeam, selectTeamFinishedGames } from '../../records/recordSelectors';
import { DateTile } from '../../schedule/components/DateTile';
import { formatEventTime } from '../../schedule/eventText';
import { RecordSummary } from '../components/RecordSummary';
import { formatMatchup, formatResult } from '../gameText';
import { getOutcome } from '../scoreboard';

function renderGame({ item: game }) {
  return (
    <RowCard
      accessible
      title={formatMatchup(game)}
      subtitle={formatEventTime(game.startedAt)}
      left={<DateTile date={game.startedAt} />}
      right={
        <Tag label={formatResult(game)} tone={getOutcome(game) === 'won' ? 'accent' : 'neutral'} />
      }
    />
  );
}

export function GameHistoryScreen({ route }) {
  const { teamId } = route.params;
  const team = useSelector(state => selectTeam(state, teamId));
  const games = useSelector(state => selectTeamFinishedGames(state, teamId));
  return (
    <Screen>
      <ScreenHeader label={team.name} title="Past results" />
      <FlatList
        data={games}
        renderItem={renderGame}
        ListHeaderComponent={<RecordSummary teamId={teamId} />}
        contentContainerStyle={styles.list}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.sm },
});
