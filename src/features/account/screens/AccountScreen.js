import { ScrollView, StyleSheet, View } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { Section } from '../../../components/Section';
import { SummaryCard } from '../../../components/SummaryCard';
import { SPACING } from '../../../theme/theme';
import { PlanNotice } from '../../plans/components/PlanNotice';
import { PlanStatusCard } from '../../plans/components/PlanStatusCard';
import { selectIsSignedIn } from '../accountSlice';
import { IdentityCard } from '../components/IdentityCard';
import { SignOutButton } from '../components/SignOutButton';
import { selectLocalDataSummary } from '../localDataText';

export function AccountScreen({ navigation }) {
  const isSignedIn = useSelector(selectIsSignedIn);
  const localDataSummary = useSelector(selectLocalDataSummary);
  return (
    <Screen>
      <ScreenHeader label="Fanfare" title="Account" />
      <ScrollView contentContainerStyle={styles.content}>
        <IdentityCard />
        <Section title="Your plan">
          {isSignedIn && <PlanNotice />}
          <PlanStatusCard />
        </Section>
        <Section title="On this phone">
          <SummaryCard
            icon="cellphone-lock"
            title={localDataSummary}
            subtitle="Your players’ names, photos and songs are never sent to Fanfare."
          />
        </Section>
        <View style={styles.actions}>
          {isSignedIn && <SignOutButton />}
          <Button
            label={isSignedIn ? 'Delete account' : 'Erase all data'}
            icon="delete-outline"
            variant="dangerOutline"
            onPress={() => navigation.navigate(isSignedIn ? 'DeleteAccount' : 'EraseData')}
          />
        </View>
      </ScrollView>
    </Screen>
  );
}

const styles = StyleSheet.create({
  content: { flexGrow: 1, gap: SPACING.lg, padding: SPACING.lg, paddingVertical: SPACING.sm },
  actions: { flexGrow: 1, justifyContent: 'flex-end', gap: SPACING.sm },
});
