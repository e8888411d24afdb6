import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Badge } from '../../../components/Badge';
import { RowCard } from '../../../components/RowCard';
import { selectTeamFinishedGames } from '../../records/recordSelectors';
import { formatMatchup, formatResult } from '../gameText';

/** Opens the team's past results. Renders nothing until a game has finished. */
export function ResultsLink({ teamId, style }) {
  const navigation = useNavigation();
  const [latestGame] = useSelector(state => selectTeamFinishedGames(state, teamId));
  if (!latestGame) {
    return null;
  }
  return (
    <RowCard
      aria-label="Past results"
      title="Past results"
      subtitle={`Last game: ${formatResult(latestGame)} ${formatMatchup(latestGame)}`}
      left={<Badge icon="scoreboard" />}
      style={style}
      onPress={() => navigation.navigate('GameHistory', { teamId })}
    />
  );
}
