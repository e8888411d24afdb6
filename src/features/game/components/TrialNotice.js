import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { PlanNotice } from '../../plans/components/PlanNotice';
import {
  selectIsConfirmationOverdue,
  selectIsNextGameTrial,
  selectStartGameRestriction,
} from '../../plans/tierRules';

/** Says, before the operator fills in Game Setup, what the free plan means for this game. */
export function TrialNotice({ teamId }) {
  const isTrial = useSelector(selectIsNextGameTrial);
  const restriction = useSelector(state => selectStartGameRestriction(state, teamId));
  const isConfirmationOverdue = useSelector(selectIsConfirmationOverdue);

  if (restriction) {
    return isConfirmationOverdue ? (
      <PlanNotice />
    ) : (
      <Notice icon="lock" title="This game needs a plan" message="Start shows you the plans." />
    );
  }
  return (
    isTrial && (
      <Notice
        icon="ticket-confirmation"
        title="This is your one free game"
        message="It counts as soon as you start, so save it for game day."
      />
    )
  );
}
