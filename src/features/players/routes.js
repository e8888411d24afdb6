import { PlayerEditorScreen } from './screens/PlayerEditorScreen';

export const playerRoutes = [{ name: 'PlayerEditor', component: PlayerEditorScreen }];
