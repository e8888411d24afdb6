import { useNavigation } from '@react-navigation/native';
import { useSelector } from 'react-redux';

import { selectAddPlayerRestriction } from '../plans/tierRules';
import { useOpenPlans } from '../plans/useOpenPlans';

/** Returns `addPlayer()`, which opens an empty Player Editor, or Plans at a limit. */
export function useAddPlayer(teamId) {
  const navigation = useNavigation();
  const openPlans = useOpenPlans();
  const restriction = useSelector(state => selectAddPlayerRestriction(state, teamId));
  return () =>
    restriction ? openPlans(restriction) : navigation.navigate('PlayerEditor', { teamId });
}
