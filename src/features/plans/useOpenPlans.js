import { useNavigation } from '@react-navigation/native';
import { useStore } from 'react-redux';

import { useDialog } from '../../components/DialogProvider';
import { selectConfirmationPrompt } from './planText';
import { selectIsConfirmationOverdue } from './tierRules';
import { useConfirmPlanAction } from './useConfirmPlanAction';

/**
 * Returns `openPlans(restriction)`, the response to a restriction from tierRules. An operator whose
 * paid plan is only unconfirmed is asked to confirm it, and not to pay again.
 */
export function useOpenPlans() {
  const store = useStore();
  const navigation = useNavigation();
  const showDialog = useDialog();
  const confirmPlanAction = useConfirmPlanAction();

  return function openPlans(restriction) {
    const state = store.getState();
    if (selectIsConfirmationOverdue(state)) {
      const prompt = selectConfirmationPrompt(state);
      showDialog({ ...prompt, actions: [confirmPlanAction], cancelLabel: 'Not now' });
    } else {
      navigation.navigate('Plans', { reason: restriction });
    }
  };
}
