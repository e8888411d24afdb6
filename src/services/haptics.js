import { trigger } from 'react-native-haptic-feedback';

export function createHaptics() {
  return {
    triggerImpact: () => trigger('impactMedium'),
    triggerSelection: () => trigger('selection'),
  };
}
