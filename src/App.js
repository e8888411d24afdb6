import { StatusBar } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';

import { DialogProvider } from './components/DialogProvider';
import { ErrorBoundary } from './components/ErrorBoundary';
import { Toast } from './components/Toast';
import { SaveFailureBanner } from './features/storage/components/SaveFailureBanner';
import { RecoveryScreen } from './features/storage/screens/RecoveryScreen';
import { RootNavigator } from './navigation/RootNavigator';
import { ServicesContext } from './store/ServicesContext';
import { selectHasLoadFailed, selectIsStoreReady } from './store/storageStatusSlice';
import { createStylesHook, useTheme } from './theme/theme';

function AppContent({ initialRoutes }) {
  const isStoreReady = useSelector(selectIsStoreReady);
  const hasLoadFailed = useSelector(selectHasLoadFailed);
  if (hasLoadFailed) {
    return <RecoveryScreen />;
  }
  if (!isStoreReady) {
    return null;
  }
  return (
    <SaveFailureBanner>
      <ErrorBoundary>
        <RootNavigator initialRoutes={initialRoutes} />
      </ErrorBoundary>
    </SaveFailureBanner>
  );
}

/** `application` comes from createApplication. `initialRoutes` replaces the launch stack. */
export function App({ application, initialRoutes }) {
  const styles = useStyles();
  const theme = useTheme();
  return (
    <GestureHandlerRootView style={styles.root}>
      <StatusBar barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'} />
      <ServicesContext value={application.services}>
        <Provider store={application.store}>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider>
              <DialogProvider>
                <AppContent initialRoutes={initialRoutes} />
              </DialogProvider>
              <Toast />
            </KeyboardProvider>
          </SafeAreaProvider>
        </Provider>
      </ServicesContext>
    </GestureHandlerRootView>
  );
}

const useStyles = createStylesHook(colors => ({
  root: { flex: 1, backgroundColor: colors.background },
}));
