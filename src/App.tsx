import type {ReactElement} from 'react';
import {StyleSheet} from 'react-native';
import {GestureHandlerRootView} from 'react-native-gesture-handler';
import {initialWindowMetrics, SafeAreaProvider} from 'react-native-safe-area-context';
import {Provider as StoreProvider} from 'react-redux';
import {OverlayProvider} from './components/overlay/OverlayProvider';
import type {AppConfig} from './config';
import type {Device} from './device/Device';
import {DeviceContext} from './device/DeviceContext';
import {ErrorBoundary} from './navigation/ErrorBoundary';
import {RenderFailureScreen} from './navigation/RenderFailureScreen';
import {RootNavigator} from './navigation/RootNavigator';
import {RuntimeContext} from './runtime/RuntimeContext';
import {useRuntimeLifecycle} from './runtime/useRuntimeLifecycle';
import {FailureScreen} from './screens/startup/FailureScreen';
import {SplashScreen} from './screens/startup/SplashScreen';
import {useAppSelector} from './store/hooks';
import {ThemeProvider} from './theme/ThemeProvider';

export interface AppProps {
  device: Device;
  config: AppConfig;
}

function renderFailureScreen(retry: () => void): ReactElement {
  return <RenderFailureScreen onRetry={retry} />;
}

function ThemedScreens(): ReactElement {
  const themePreference = useAppSelector(state => state.preferences.theme);
  return (
    <ThemeProvider preference={themePreference}>
      <ErrorBoundary renderFallback={renderFailureScreen}>
        <OverlayProvider>
          <RootNavigator />
        </OverlayProvider>
      </ErrorBoundary>
    </ThemeProvider>
  );
}

function RuntimeGate({device, config}: AppProps): ReactElement {
  const lifecycle = useRuntimeLifecycle(device, config);
  if (lifecycle.status !== 'running') {
    return (
      <ThemeProvider preference="system">
        {lifecycle.status === 'failed' ? <FailureScreen onRetry={lifecycle.restart} /> : <SplashScreen />}
      </ThemeProvider>
    );
  }
  const {runtime} = lifecycle;
  return (
    <RuntimeContext key={runtime.userId} value={runtime}>
      <StoreProvider store={runtime.store}>
        <ThemedScreens />
      </StoreProvider>
    </RuntimeContext>
  );
}

export function App({device, config}: AppProps): ReactElement {
  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <DeviceContext value={device}>
          <RuntimeGate device={device} config={config} />
        </DeviceContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({root: {flex: 1}});
