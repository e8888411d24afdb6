import { useSelector } from 'react-redux';

import { Notice } from '../../../components/Notice';
import { PlanNotice } from '../../plans/components/PlanNotice';
import {
  selectConfirmationStatus,
  selectIsNextGameTrial,
  selectStartGameRestriction,
} from '../../plans/tierRules';

/** Says, before the operator fills in Game Setup, what the free plan means for this game. */
export function TrialNotice({ teamId }) {
  const isTrial = useSelector(selectIsNextGameTrial);
  const restriction = useSelector(state => selectStartGameRestriction(state, teamId));
  const isUnconfirmed = useSelector(selectConfirmationStatus) === 'overdue';

  if (restriction) {
    return isUnconfirmed ? (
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
