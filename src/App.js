import {useState} from 'react';
import {StatusBar, StyleSheet, useColorScheme} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {PaperProvider} from 'react-native-paper';
import {
  initialWindowMetrics,
  SafeAreaProvider,
} from 'react-native-safe-area-context';
import {Provider} from 'react-redux';
import {ConfirmProvider} from './components/feedback/ConfirmProvider';
import {ErrorBoundary} from './components/feedback/ErrorBoundary';
import {SnackbarProvider} from './components/feedback/SnackbarProvider';
import {StartupGate} from './components/feedback/StartupGate';
import {ApplicationContext} from './hooks/useApplication';
import {RootNavigator} from './navigation/RootNavigator';
import {ScreenResultProvider} from './navigation/screenResults';
import {createStore} from './store/createStore';
import {DARK_THEME, LIGHT_THEME} from './theme/themes';

/** `services` holds every injected interface: see docs/services.md. */
export function App({services, initialMetrics = initialWindowMetrics}) {
  const [{store, application}] = useState(() => createStore(services));
  const theme = useColorScheme() === 'dark' ? DARK_THEME : LIGHT_THEME;
  return (
    <GestureHandlerRootView
      style={[styles.root, {backgroundColor: theme.colors.background}]}>
      <SafeAreaProvider initialMetrics={initialMetrics}>
        <PaperProvider theme={theme}>
          <StatusBar barStyle={theme.dark ? 'light-content' : 'dark-content'} />
          <ErrorBoundary onError={application.reportError}>
            <Provider store={store}>
              <ApplicationContext value={application}>
                <StartupGate>
                  <ConfirmProvider>
                    <SnackbarProvider>
                      <ScreenResultProvider>
                        <RootNavigator />
                      </ScreenResultProvider>
                    </SnackbarProvider>
                  </ConfirmProvider>
                </StartupGate>
              </ApplicationContext>
            </Provider>
          </ErrorBoundary>
        </PaperProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  root: {flex: 1},
});
