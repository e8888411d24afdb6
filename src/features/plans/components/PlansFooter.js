import { useState } from 'react';
import { useDispatch } from 'react-redux';

import { AppText } from '../../../components/AppText';
import { Button } from '../../../components/Button';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { purchaseTier, restorePurchases } from '../billingCommands';
import { TIER_LABELS } from '../planText';
import { BillingNotice } from './BillingNotice';
import { ManageSubscriptionButton } from './ManageSubscriptionButton';

/** Subscribe and Restore, with their outcome. `selectedTier` is undefined at the top tier. */
export function PlansFooter({ selectedTier, product, productsStatus, onRetry, onSuccess }) {
  const dispatch = useDispatch();
  const [pendingAction, setPendingAction] = useState(null);
  const [outcome, setOutcome] = useState(null);
  const needsRetry = selectedTier !== undefined && productsStatus === 'unavailable';
  const noticeOutcome = outcome ?? (needsRetry ? 'unavailable' : null);

  async function runBillingCommand(action, command) {
    setPendingAction(action);
    setOutcome(null);
    const commandOutcome = await dispatch(command);
    setPendingAction(null);
    if (commandOutcome === 'success') {
      onSuccess();
    } else {
      setOutcome(commandOutcome);
    }
  }

  function handleRetryPress() {
    setOutcome(null);
    onRetry();
  }

  function renderMainButton() {
    if (!selectedTier) {
      return <ManageSubscriptionButton />;
    }
    if (needsRetry) {
      return <Button label="Try again" icon="refresh" onPress={handleRetryPress} />;
    }
    return (
      <Button
        label={`Subscribe to ${TIER_LABELS[selectedTier]}`}
        isLoading={pendingAction === 'purchase'}
        disabled={productsStatus === 'loading' || pendingAction === 'restore'}
        onPress={() => runBillingCommand('purchase', purchaseTier(selectedTier))}
      />
    );
  }

  return (
    <ScreenFooter>
      {noticeOutcome && <BillingNotice outcome={noticeOutcome} />}
      {!noticeOutcome && product && (
        <AppText variant="caption" color="textMuted" isCentered>
          {product.displayPrice} every {product.period} until you cancel
        </AppText>
      )}
      {renderMainButton()}
      <Button
        label="Restore"
        variant="plain"
        isSmall
        isLoading={pendingAction === 'restore'}
        disabled={pendingAction === 'purchase'}
        onPress={() => runBillingCommand('restore', restorePurchases())}
      />
    </ScreenFooter>
  );
}
