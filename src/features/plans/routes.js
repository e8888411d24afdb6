import { PlansScreen } from './screens/PlansScreen';

export const planRoutes = [
  { name: 'Plans', component: PlansScreen, options: { animation: 'slide_from_bottom' } },
];
