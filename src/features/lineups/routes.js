import { LineupBuilderScreen } from './screens/LineupBuilderScreen';

export const lineupRoutes = [{ name: 'LineupBuilder', component: LineupBuilderScreen }];
