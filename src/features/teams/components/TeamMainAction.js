import { useNavigation } from '@react-navigation/native';
import { isToday } from 'date-fns/isToday';
import { StyleSheet } from 'react-native';
import { useSelector, useStore } from 'react-redux';

import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { selectActiveGame } from '../../game/gameSelectors';
import { useResumeGame } from '../../game/useResumeGame';
import { useAddPlayer } from '../../players/useAddPlayer';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { selectNextEvent } from '../../schedule/scheduleSelectors';

/** Start Game, with Resume during a game, or Add player while the team has nobody to introduce. */
export function TeamMainAction({ teamId }) {
  const store = useStore();
  const navigation = useNavigation();
  const addPlayer = useAddPlayer(teamId);
  const resumeGame = useResumeGame();
  const hasPlayers = useSelector(state => selectTeamPlayers(state, teamId).length > 0);
  const hasActiveGame = useSelector(state => selectActiveGame(state, teamId) !== null);

  function handleStartPress() {
    const nextEvent = selectNextEvent(store.getState(), teamId);
    const isEventToday = !hasActiveGame && nextEvent !== null && isToday(nextEvent.startsAt);
    navigation.navigate('GameSetup', { teamId, eventId: isEventToday ? nextEvent.id : null });
  }

  if (!hasPlayers) {
    return (
      <ScreenFooter>
        <Button label="Add player" icon="plus" onPress={addPlayer} />
      </ScreenFooter>
    );
  }
  return (
    <ScreenFooter style={styles.footer}>
      <Button
        label="Start Game"
        icon={hasActiveGame ? undefined : 'play'}
        variant={hasActiveGame ? 'secondary' : 'primary'}
        style={styles.button}
        onPress={handleStartPress}
      />
      {hasActiveGame && (
        <Button
          label="Resume"
          icon="play"
          style={styles.button}
          onPress={() => resumeGame(teamId)}
        />
      )}
    </ScreenFooter>
  );
}

const styles = StyleSheet.create({
  footer: { flexDirection: 'row' },
  button: { flex: 1 },
});
