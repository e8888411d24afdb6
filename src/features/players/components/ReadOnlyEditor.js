import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { FREE_PLAYER_LIMIT } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';

/** Replaces the form of a team or player that is beyond the plan's limits. `header` has Delete. */
export function ReadOnlyEditor({ header, name, restriction }) {
  const openPlans = useOpenPlans();
  return (
    <Screen>
      {header}
      <EmptyState
        icon="lock"
        title="Read-only for now"
        message={`${name} is still saved. Editing beyond your first team and its first ${FREE_PLAYER_LIMIT} players needs Pro or All-Star.`}
      />
      <ScreenFooter>
        <Button label="See plans" onPress={() => openPlans(restriction)} />
      </ScreenFooter>
    </Screen>
  );
}
