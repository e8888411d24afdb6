import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';
import { useDispatch, useSelector, useStore } from 'react-redux';

import { BottomSheet } from '../../../components/BottomSheet';
import { toastShown } from '../../../store/toastSlice';
import { LineupList } from '../../lineups/components/LineupList';
import { formatFullName } from '../../players/playerName';
import { useAddPlayer } from '../../players/useAddPlayer';
import { selectTeamPlayers } from '../../records/recordSelectors';
import { SPORTS } from '../../sports/sports';
import { playerBenched, playerIncluded, playersReordered } from '../activeGamesSlice';
import { getBattingPlayerIds } from '../battingOrder';
import {
  selectCurrentBatter,
  selectOpenedGame,
  selectOpenedTeam,
  selectUpcomingBatters,
} from '../gameSelectors';
import { jumpToBatter } from '../transport/transportCommands';
import { LineupSheetArrivals } from './LineupSheetArrivals';

/** Returns `openPlayerEditor()`. Players saved there join the game when this screen regains focus. */
function useNewPlayerEditor(teamId) {
  const store = useStore();
  const addPlayer = useAddPlayer(teamId);
  const previousPlayerIdsRef = useRef(null);

  useFocusEffect(
    useCallback(() => {
      const previousPlayerIds = previousPlayerIdsRef.current;
      if (!previousPlayerIds) {
        return;
      }
      previousPlayerIdsRef.current = null;
      const newPlayers = selectTeamPlayers(store.getState(), teamId).filter(
        player => !previousPlayerIds.includes(player.id),
      );
      newPlayers.forEach(player => store.dispatch(playerIncluded({ teamId, playerId: player.id })));
      if (newPlayers.length > 0) {
        const message = newPlayers.map(formatFullName).join(', ');
        store.dispatch(toastShown({ title: 'Added to the end of the lineup', message }));
      }
    }, [store, teamId]),
  );

  return function openPlayerEditor() {
    previousPlayerIdsRef.current = selectTeamPlayers(store.getState(), teamId).map(({ id }) => id);
    addPlayer();
  };
}

function GameLineup({ team, onClose, onNewPlayerPress }) {
  const dispatch = useDispatch();
  const game = useSelector(selectOpenedGame);
  const roster = useSelector(state => selectTeamPlayers(state, team.id));
  const currentBatter = useSelector(selectCurrentBatter);
  const upcomingBatters = useSelector(selectUpcomingBatters);
  const [errorMessage, setErrorMessage] = useState(null);
  const teamId = team.id;
  const battingPlayerIds = getBattingPlayerIds(game);
  const slots = game.playerIds.map(playerId => ({
    playerId,
    isIncluded: battingPlayerIds.includes(playerId),
  }));

  function handleIncludedChange(playerId, isIncluded) {
    const isLastBatter = !isIncluded && battingPlayerIds.length === 1;
    setErrorMessage(isLastBatter ? 'At least one player has to stay in the lineup.' : null);
    dispatch((isIncluded ? playerIncluded : playerBenched)({ teamId, playerId }));
  }

  function handleReorder(movedSlots) {
    dispatch(playersReordered({ teamId, playerIds: movedSlots.map(slot => slot.playerId) }));
  }

  function handleJumpPress(player) {
    // A jump cuts the audio, which a press on the current batter must not do.
    if (player !== currentBatter) {
      dispatch(jumpToBatter(player.id));
    }
    onClose();
  }

  function getRowProps(player) {
    if (!battingPlayerIds.includes(player.id)) {
      return { caption: 'Benched' };
    }
    const turnIndex = [currentBatter, ...upcomingBatters].indexOf(player);
    return {
      caption: SPORTS[team.sport].cardLabels[turnIndex],
      isCurrent: player === currentBatter,
      pressLabel: `Jump to ${formatFullName(player)}`,
      onPress: () => handleJumpPress(player),
    };
  }

  return (
    <LineupList
      team={team}
      slots={slots}
      initialIndex={game.currentIndex}
      hint="Tap a name to jump there. Drag or tap a handle to reorder. Switch off to bench."
      errorMessage={errorMessage}
      getRowProps={getRowProps}
      footer={
        <LineupSheetArrivals
          players={roster.filter(player => !game.playerIds.includes(player.id))}
          onAddPress={playerId => handleIncludedChange(playerId, true)}
          onNewPlayerPress={onNewPlayerPress}
        />
      }
      onReorder={handleReorder}
      onIncludedChange={handleIncludedChange}
    />
  );
}

/** Edits the opened game's own batting order; the saved lineup is unchanged. */
export function LineupSheet({ isVisible, onClose }) {
  const team = useSelector(selectOpenedTeam);
  const openPlayerEditor = useNewPlayerEditor(team.id);

  function handleNewPlayerPress() {
    onClose();
    openPlayerEditor();
  }

  return (
    <BottomSheet isVisible={isVisible} title="Today’s lineup" onClose={onClose}>
      <GameLineup team={team} onClose={onClose} onNewPlayerPress={handleNewPlayerPress} />
    </BottomSheet>
  );
}
