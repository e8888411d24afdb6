import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { useAddPlayer } from '../../players/useAddPlayer';
import { selectTeamPlayers } from '../../records/recordSelectors';

/** Start Game, or Add player while the team has nobody to introduce. */
export function TeamMainAction({ teamId }) {
  const navigation = useNavigation();
  const addPlayer = useAddPlayer(teamId);
  const hasPlayers = useSelector(state => selectTeamPlayers(state, teamId).length > 0);
  return (
    <ScreenFooter>
      {hasPlayers ? (
        <Button
          label="Start Game"
          icon="play"
          onPress={() => navigation.navigate('GameSetup', { teamId })}
        />
      ) : (
        <Button label="Add player" icon="plus" onPress={addPlayer} />
      )}
    </ScreenFooter>
  );
}
