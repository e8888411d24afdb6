import { shallowEqual, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Notice } from '../../../components/Notice';
import { selectConfirmationPrompt } from '../planText';
import { useConfirmPlanAction } from '../useConfirmPlanAction';

/** Renders nothing unless the plan's confirmation is due or overdue. */
export function PlanNotice({ style }) {
  const prompt = useSelector(selectConfirmationPrompt, shallowEqual);
  const confirmPlanAction = useConfirmPlanAction();
  if (!prompt) {
    return null;
  }
  return (
    <Notice icon="cloud-off-outline" {...prompt} style={style}>
      <Button isSmall {...confirmPlanAction} />
    </Notice>
  );
}
