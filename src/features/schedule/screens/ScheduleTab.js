import { useNavigation } from '@react-navigation/native';
import { StyleSheet, View } from 'react-native';
import { shallowEqual, useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { SPACING } from '../../../theme/theme';
import { ResultsLink } from '../../game/components/ResultsLink';
import { selectConfirmationPrompt } from '../../plans/planText';
import { selectFeatureRestriction, selectIsConfirmationOverdue } from '../../plans/tierRules';
import { useConfirmPlanAction } from '../../plans/useConfirmPlanAction';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { EventList } from '../components/EventList';
import { selectScheduleEntries } from '../scheduleSelectors';

function LockedSchedule({ restriction, hasEvents }) {
  const openPlans = useOpenPlans();
  const confirmPlanAction = useConfirmPlanAction();
  const confirmationPrompt = useSelector(selectConfirmationPrompt, shallowEqual);
  const isConfirmationOverdue = useSelector(selectIsConfirmationOverdue);

  if (isConfirmationOverdue) {
    return (
      <EmptyState icon="lock" {...confirmationPrompt}>
        <Button variant="accentOutline" {...confirmPlanAction} />
      </EmptyState>
    );
  }
  const message = hasEvents
    ? 'Your games are saved, and come back with your plan.'
    : 'Enter the season once, then start each game with a tap.';
  return (
    <EmptyState icon="lock" title="Schedule needs Pro" message={message}>
      <Button label="See plans" variant="accentOutline" onPress={() => openPlans(restriction)} />
    </EmptyState>
  );
}

export function ScheduleTab({ teamId }) {
  const navigation = useNavigation();
  const restriction = useSelector(state => selectFeatureRestriction(state, 'schedule'));
  const entries = useSelector(state => selectScheduleEntries(state, teamId));
  const hasEvents = entries.length > 0;
  const handleAddPress = () => navigation.navigate('EventEditor', { teamId });

  if (hasEvents && !restriction) {
    return <EventList teamId={teamId} entries={entries} onAddPress={handleAddPress} />;
  }
  return (
    <View style={styles.tab}>
      <ResultsLink teamId={teamId} style={styles.resultsLink} />
      {restriction ? (
        <LockedSchedule restriction={restriction} hasEvents={hasEvents} />
      ) : (
        <EmptyState
          icon="calendar-month"
          title="No games scheduled"
          message="Add the season’s games, then tap one on game day to start it."
        >
          <Button label="Add game" icon="plus" variant="accentOutline" onPress={handleAddPress} />
        </EmptyState>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  tab: { flex: 1 },
  resultsLink: { marginHorizontal: SPACING.lg, marginTop: SPACING.xs },
});
