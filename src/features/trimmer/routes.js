import { ClipTrimmerScreen } from './screens/ClipTrimmerScreen';

export const trimmerRoutes = [
  {
    name: 'ClipTrimmer',
    component: ClipTrimmerScreen,
    // From iOS 26 a right swipe anywhere goes back by default, which competes with the drags.
    options: { fullScreenGestureEnabled: false },
  },
];
