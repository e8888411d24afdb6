import { useNavigation } from '@react-navigation/native';
import { useDispatch, useSelector } from 'react-redux';

import { toastShown } from '../../store/toastSlice';
import { selectNeedsSignIn } from '../account/accountSlice';
import { refreshEntitlement } from './entitlementCommands';
import { TIER_LABELS } from './planText';
import { selectConfirmationStatus, selectTier } from './tierRules';

const retryConfirmation = () => async (dispatch, getState) => {
  dispatch(toastShown({ title: 'Checking your plan…' }));
  await dispatch(refreshEntitlement());
  const state = getState();
  if (selectConfirmationStatus(state) === 'confirmed') {
    const message = `You’re on ${TIER_LABELS[selectTier(state)]}.`;
    dispatch(toastShown({ title: 'Plan confirmed', message }));
  } else if (!selectNeedsSignIn(state)) {
    const message = 'Try again with Wi-Fi or a stronger signal.';
    dispatch(toastShown({ title: 'Still can’t connect', message }));
  }
};

/** Returns `{label, onPress}` of the button that confirms an unconfirmed plan. */
export function useConfirmPlanAction() {
  const dispatch = useDispatch();
  const navigation = useNavigation();
  const needsSignIn = useSelector(selectNeedsSignIn);
  return needsSignIn
    ? { label: 'Sign in', onPress: () => navigation.navigate('Account') }
    : { label: 'Retry', onPress: () => dispatch(retryConfirmation()) };
}
