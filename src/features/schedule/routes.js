import { EventEditorScreen } from './screens/EventEditorScreen';

export const scheduleRoutes = [{ name: 'EventEditor', component: EventEditorScreen }];
