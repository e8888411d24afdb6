import { TeamDetailScreen } from './screens/TeamDetailScreen';
import { TeamEditorScreen } from './screens/TeamEditorScreen';
import { TeamsScreen } from './screens/TeamsScreen';

export const teamRoutes = [
  { name: 'Teams', component: TeamsScreen },
  { name: 'TeamEditor', component: TeamEditorScreen },
  { name: 'TeamDetail', component: TeamDetailScreen },
];
