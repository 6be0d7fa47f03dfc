import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';

import { ErrorBoundary } from './components/ErrorBoundary';
import { DialogProvider } from './components/overlays/DialogProvider';
import { ToastProvider } from './components/overlays/ToastProvider';
import { AppProvider } from './data/AppProvider';
import { RootNavigator } from './navigation/RootNavigator';
import { ThemeProvider } from './theme';

/** `services` are the platform capabilities, as built by platform/createNativeServices. */
export function App({ services }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ThemeProvider>
          <ErrorBoundary>
            <AppProvider services={services}>
              <ToastProvider>
                <DialogProvider>
                  <RootNavigator />
                </DialogProvider>
              </ToastProvider>
            </AppProvider>
          </ErrorBoundary>
        </ThemeProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
