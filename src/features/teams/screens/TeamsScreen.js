import { ScrollView, StyleSheet } from 'react-native';
import { useSelector } from 'react-redux';

import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenFooter } from '../../../components/ScreenFooter';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { SPACING } from '../../../theme/theme';
import { LiveGameCard } from '../../game/components/LiveGameCard';
import { selectActiveGames } from '../../game/gameSelectors';
import { PlanNotice } from '../../plans/components/PlanNotice';
import { selectAddTeamRestriction } from '../../plans/tierRules';
import { useOpenPlans } from '../../plans/useOpenPlans';
import { selectTeams } from '../../records/recordSelectors';
import { TeamCard } from '../components/TeamCard';

// Teams stays mounted under Game Mode, where each action must re-render only these cards.
function LiveGameCards() {
  const activeGames = useSelector(selectActiveGames);
  return activeGames.map(game => <LiveGameCard key={game.id} game={game} />);
}

export function TeamsScreen({ navigation }) {
  const openPlans = useOpenPlans();
  const teams = useSelector(selectTeams);
  const addRestriction = useSelector(selectAddTeamRestriction);

  function handleAddPress() {
    if (addRestriction) {
      openPlans(addRestriction);
    } else {
      navigation.navigate('TeamEditor');
    }
  }

  return (
    <Screen>
      <ScreenHeader
        label="Fanfare"
        title="Teams"
        left={
          <IconButton
            label="Account"
            icon="account"
            onPress={() => navigation.navigate('Account')}
          />
        }
        right={<IconButton label="Add team" icon="plus" isAccent onPress={handleAddPress} />}
      />
      {teams.length === 0 ? (
        <>
          <EmptyState
            icon="bullhorn"
            title="Create your first team"
            message="Add your players, give each one a song, and you’re ready for game day."
          />
          <ScreenFooter>
            <PlanNotice />
            <Button label="Create team" icon="plus" onPress={handleAddPress} />
          </ScreenFooter>
        </>
      ) : (
        <ScrollView contentContainerStyle={styles.list}>
          <LiveGameCards />
          <PlanNotice />
          {teams.map(team => (
            <TeamCard key={team.id} team={team} />
          ))}
        </ScrollView>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  list: { gap: SPACING.md, padding: SPACING.lg, paddingTop: SPACING.sm },
});
