import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider as StoreProvider } from 'react-redux';
import { ErrorBoundary } from './components/ErrorBoundary';
import { ManualPlacementProvider } from './components/ManualPlacementProvider';
import { PaywallProvider } from './components/PaywallProvider';
import { ToastProvider } from './components/ToastProvider';
import { COLORS } from './constants/theme';
import { useAppStore } from './hooks/useAppStore';
import { RuntimeContext } from './hooks/useRuntime';
import type { Runtime } from './tasks/runtime';

interface AppProvidersProps {
  runtime: Runtime;
  children: ReactNode;
}

function DataProviders({ runtime, children }: AppProvidersProps): ReactElement {
  const store = useAppStore(runtime);
  // Loading takes a few file reads, so an indicator would only flash.
  if (!store) return <View aria-label="Opening Inlay" style={styles.root} />;

  return (
    <RuntimeContext value={runtime}>
      <StoreProvider store={store}>
        <ToastProvider>
          <PaywallProvider>
            <ManualPlacementProvider>{children}</ManualPlacementProvider>
          </PaywallProvider>
        </ToastProvider>
      </StoreProvider>
    </RuntimeContext>
  );
}

export function AppProviders({ runtime, children }: AppProvidersProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ErrorBoundary>
          <DataProviders runtime={runtime}>{children}</DataProviders>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1, backgroundColor: COLORS.background },
});
