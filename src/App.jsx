import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { Provider, useSelector } from 'react-redux';
import { ErrorBoundary, SnackbarProvider } from './components/ui';
import { ServicesContext } from './hooks/useServices';
import { StageRouter } from './navigation/StageRouter';
import { DialogQueue } from './overlays/DialogQueue';
import { SheetProvider } from './overlays/SheetProvider';
import { StorageDialogs } from './overlays/StorageDialogs';
import { selectSettings } from './store/settings/settingsSlice';
import { ThemeProvider } from './theme';

function ThemedApp({ initialNavigationState }) {
  const themeName = useSelector(state => selectSettings(state).themeName);
  return (
    <ThemeProvider themeName={themeName}>
      <ErrorBoundary>
        <SnackbarProvider>
          <SheetProvider>
            <DialogQueue>
              <StageRouter initialNavigationState={initialNavigationState} />
              <StorageDialogs />
            </DialogQueue>
          </SheetProvider>
        </SnackbarProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

export function App({ store, services, initialNavigationState }) {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider>
        <Provider store={store}>
          <ServicesContext value={services}>
            <ThemedApp initialNavigationState={initialNavigationState} />
          </ServicesContext>
        </Provider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: { flex: 1 },
});
