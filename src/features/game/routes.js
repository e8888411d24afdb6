import { GameHistoryScreen } from './screens/GameHistoryScreen';
import { GameModeScreen } from './screens/GameModeScreen';
import { GameResultScreen } from './screens/GameResultScreen';
import { GameSetupScreen } from './screens/GameSetupScreen';

export const gameRoutes = [
  { name: 'GameSetup', component: GameSetupScreen },
  { name: 'GameMode', component: GameModeScreen, options: { animation: 'slide_from_bottom' } },
  { name: 'GameResult', component: GameResultScreen, options: { animation: 'fade' } },
  { name: 'GameHistory', component: GameHistoryScreen },
];
