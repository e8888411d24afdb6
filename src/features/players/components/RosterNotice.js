import { useDispatch, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { formatCount } from '../../../utils/formatCount';
import { PlanNotice } from '../../plans/components/PlanNotice';
import {
  selectEditPlayerRestriction,
  selectHasFeature,
  selectIsConfirmationOverdue,
} from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { enableTeamAnnouncements } from '../playerCommands';

/**
 * What a change of plan means for `players`, a non-empty roster: after a lapse some are read-only,
 * and after an upgrade most still have the announcer off.
 */
export function RosterNotice({ teamId, players }) {
  const dispatch = useDispatch();
  const openPlans = useOpenPlans();
  // The last player is the first to become read-only.
  const editRestriction = useSelector(state =>
    selectEditPlayerRestriction(state, players.at(-1).id),
  );
  const isConfirmationOverdue = useSelector(selectIsConfirmationOverdue);
  const canAnnounce = useSelector(state => selectHasFeature(state, 'announcer'));
  const unannouncedCount = players.filter(player => !player.announceEnabled).length;

  function handleTurnOnPress() {
    const { restriction } = dispatch(enableTeamAnnouncements(teamId));
    if (restriction) {
      openPlans(restriction);
    }
  }

  if (editRestriction && isConfirmationOverdue) {
    return <PlanNotice />;
  }
  if (editRestriction) {
    const subject = editRestriction === 'readOnlyTeam' ? 'This team is' : 'Locked players are';
    return (
      <Notice icon="lock" message={`${subject} read-only without a plan.`}>
        <Button label="See plans" isSmall onPress={() => openPlans(editRestriction)} />
      </Notice>
    );
  }
  if (canAnnounce && unannouncedCount > players.length / 2) {
    return (
      <Notice
        icon="bullhorn"
        message={`The announcer is off for ${formatCount(unannouncedCount, 'player')}.`}
      >
        <Button label="Turn on" isSmall onPress={handleTurnOnPress} />
      </Notice>
    );
  }
  return null;
}
