import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { SummaryCard } from '../../../components/SummaryCard';
import { Tag } from '../../../components/Tag';
import { selectEntitlement } from '../entitlementSlice';
import { TIER_LABELS, formatPlanSummary } from '../planText';
import { selectIsConfirmationOverdue } from '../tierRules';
import { getUnexpiredTier } from '../tiers';
import { useOpenPlans } from '../useOpenPlans';
import { BenefitList } from './BenefitList';

const TIER_ICONS = { free: 'ticket-outline', pro: 'trophy', allstar: 'star' };

export function PlanStatusCard() {
  const entitlement = useSelector(selectEntitlement);
  const isConfirmationOverdue = useSelector(selectIsConfirmationOverdue);
  const openPlans = useOpenPlans();
  const tier = getUnexpiredTier(entitlement);
  return (
    <SummaryCard
      icon={TIER_ICONS[tier]}
      title={TIER_LABELS[tier]}
      titleVariant="heading"
      subtitle={formatPlanSummary(entitlement)}
      right={isConfirmationOverdue && <Tag label="Paused" tone="danger" />}
    >
      <BenefitList tier={tier} />
      {!isConfirmationOverdue && (
        <Button label="See plans" variant="secondary" isSmall onPress={() => openPlans()} />
      )}
    </SummaryCard>
  );
}
