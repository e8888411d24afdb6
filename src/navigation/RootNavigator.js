import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo } from 'react';
import { useSelector } from 'react-redux';

import { selectIsSignedOut } from '../features/account/accountSlice';
import { accountRoutes, signedOutRoutes } from '../features/account/routes';
import { selectOpenedGame } from '../features/game/gameSelectors';
import { gameRoutes } from '../features/game/routes';
import { lineupRoutes } from '../features/lineups/routes';
import { planRoutes } from '../features/plans/routes';
import { playerRoutes } from '../features/players/routes';
import { scheduleRoutes } from '../features/schedule/routes';
import { songRoutes } from '../features/songs/routes';
import { teamRoutes } from '../features/teams/routes';
import { trimmerRoutes } from '../features/trimmer/routes';
import { useTheme } from '../theme/theme';

const Stack = createNativeStackNavigator();

// The first route, Teams, is the home screen.
const MAIN_ROUTES = [
  ...teamRoutes,
  ...playerRoutes,
  ...songRoutes,
  ...trimmerRoutes,
  ...lineupRoutes,
  ...scheduleRoutes,
  ...gameRoutes,
  ...planRoutes,
  ...accountRoutes,
];

const OPENED_GAME_ROUTES = [{ name: 'Teams' }, { name: 'GameMode' }];

function buildNavigationTheme({ name, colors }) {
  return {
    ...DefaultTheme,
    dark: name === 'dark',
    colors: { ...DefaultTheme.colors, background: colors.background, card: colors.background },
  };
}

export function RootNavigator({ initialRoutes }) {
  const theme = useTheme();
  const navigationTheme = useMemo(() => buildNavigationTheme(theme), [theme]);
  const isSignedOut = useSelector(selectIsSignedOut);
  const hasOpenedGame = useSelector(state => selectOpenedGame(state) !== null);
  const routes = initialRoutes ?? (hasOpenedGame && !isSignedOut ? OPENED_GAME_ROUTES : undefined);

  return (
    <NavigationContainer theme={navigationTheme} initialState={routes && { routes }}>
      <Stack.Navigator screenOptions={{ headerShown: false }}>
        <Stack.Group navigationKey={isSignedOut ? 'signedOut' : 'main'}>
          {(isSignedOut ? signedOutRoutes : MAIN_ROUTES).map(route => (
            <Stack.Screen key={route.name} {...route} />
          ))}
        </Stack.Group>
      </Stack.Navigator>
    </NavigationContainer>
  );
}
