import { useNavigation } from '@react-navigation/native';
import { useDispatch } from 'react-redux';

import { useDialog } from '../../components/DialogProvider';
import { useOpenPlans } from '../plans/useOpenPlans';
import { endGame, resumeGame } from './gameCommands';

/** Returns `resumeGame(teamId, {replacesScreen})`, which opens Game Mode or says why it cannot. */
export function useResumeGame() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const openPlans = useOpenPlans();
  const showDialog = useDialog();

  return (teamId, { replacesScreen = false } = {}) => {
    const openScreen = replacesScreen ? navigation.replace : navigation.navigate;
    const { restriction } = dispatch(resumeGame(teamId));
    if (!restriction) {
      openScreen('GameMode');
      return;
    }
    showDialog({
      title: 'This game started a while ago',
      message: 'Picking it up again needs a plan. You can also end it and keep the score.',
      actions: [
        { label: 'Keep playing', onPress: () => openPlans(restriction) },
        {
          label: 'End and save score',
          variant: 'secondary',
          onPress: () => openScreen('GameResult', { gameId: dispatch(endGame(teamId)) }),
        },
      ],
    });
  };
}
