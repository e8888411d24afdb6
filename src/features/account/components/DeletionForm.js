import { useState } from 'react';
import { Keyboard } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { FormScreen } from '../../../components/FormScreen';
import { Headline } from '../../../components/Headline';
import { Notice } from '../../../components/Notice';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SummaryCard } from '../../../components/SummaryCard';
import { TextField } from '../../../components/TextField';
import { ManageSubscriptionButton } from '../../plans/components/ManageSubscriptionButton';
import { selectLocalDataSummary } from '../localDataText';

const CONFIRMATION_WORD = 'DELETE';

/** A screen whose button, named `actionLabel`, is enabled once CONFIRMATION_WORD is typed. */
export function DeletionForm({ actionLabel, message, isPending, errorNotice, onConfirm }) {
  const localDataSummary = useSelector(selectLocalDataSummary);
  const [typedText, setTypedText] = useState('');

  function handleConfirmPress() {
    Keyboard.dismiss();
    onConfirm();
  }

  return (
    <FormScreen
      header={<ScreenHeader label="Account" title={actionLabel} />}
      footer={
        <>
          {errorNotice && <Notice tone="danger" {...errorNotice} />}
          <TextField
            label={`Type ${CONFIRMATION_WORD} to confirm`}
            value={typedText}
            autoCapitalize="characters"
            autoComplete="off"
            autoCorrect={false}
            enterKeyHint="done"
            onChangeText={setTypedText}
          />
          <Button
            label={actionLabel}
            icon="delete-outline"
            variant="danger"
            isLoading={isPending}
            disabled={typedText.trim().toUpperCase() !== CONFIRMATION_WORD}
            onPress={handleConfirmPress}
          />
        </>
      }
    >
      <Headline title="This can’t be undone">{message}</Headline>
      <SummaryCard
        icon="account-group"
        title={localDataSummary}
        subtitle="Their photos, clips, lineups and scores go too. Your music library isn’t touched."
      />
      <SummaryCard
        icon="credit-card-outline"
        title="Billing doesn’t stop"
        subtitle="If you have a subscription, cancel it in your store’s settings."
      >
        <ManageSubscriptionButton isSmall />
      </SummaryCard>
    </FormScreen>
  );
}
