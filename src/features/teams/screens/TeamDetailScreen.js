import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useSelector } from 'react-redux';

import { IconButton } from '../../../components/IconButton';
import { Screen } from '../../../components/Screen';
import { ScreenHeader } from '../../../components/ScreenHeader';
import { LineupsTab } from '../../lineups/screens/LineupsTab';
import { selectHasFeature } from '../../plans/tierRules';
import { PlayersTab } from '../../players/screens/PlayersTab';
import { useRosterSongSelection } from '../../players/useRosterSongSelection';
import { selectTeam } from '../../records/recordSelectors';
import { ScheduleTab } from '../../schedule/screens/ScheduleTab';
import { SPORTS } from '../../sports/sports';
import { TeamMainAction } from '../components/TeamMainAction';
import { TeamTabBar } from '../components/TeamTabBar';

const Tab = createBottomTabNavigator();

export function TeamDetailScreen({ navigation, route }) {
  const { teamId } = route.params;
  const team = useSelector(state => selectTeam(state, teamId));
  const hasSchedule = useSelector(state => selectHasFeature(state, 'schedule'));
  const chooseSong = useRosterSongSelection();

  // The screen can render once more after its team is deleted.
  if (!team) {
    return null;
  }

  const renderTabBar = tabBarProps => (
    <>
      <TeamMainAction teamId={teamId} />
      <TeamTabBar {...tabBarProps} />
    </>
  );

  return (
    <Screen hasBottomInset={false}>
      <ScreenHeader
        label={SPORTS[team.sport].label}
        title={team.name}
        right={
          <IconButton
            label="Edit team"
            icon="pencil"
            onPress={() => navigation.navigate('TeamEditor', { teamId })}
          />
        }
      />
      <Tab.Navigator
        backBehavior="none"
        screenOptions={{ headerShown: false }}
        tabBar={renderTabBar}
      >
        <Tab.Screen name="Players" options={{ iconName: 'account-group' }}>
          {() => <PlayersTab team={team} onChooseSong={chooseSong} />}
        </Tab.Screen>
        <Tab.Screen name="Lineups" options={{ iconName: 'format-list-numbered' }}>
          {() => <LineupsTab teamId={teamId} />}
        </Tab.Screen>
        <Tab.Screen
          name="Schedule"
          options={{ iconName: hasSchedule ? 'calendar-month' : 'calendar-lock' }}
        >
          {() => <ScheduleTab teamId={teamId} />}
        </Tab.Screen>
      </Tab.Navigator>
    </Screen>
  );
}
