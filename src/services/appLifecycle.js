import { AppState } from 'react-native';

export function createAppLifecycle() {
  return {
    addListener(listener) {
      const subscription = AppState.addEventListener('change', appState =>
        listener({ isForeground: appState === 'active' }),
      );
      return () => subscription.remove();
    },
  };
}
