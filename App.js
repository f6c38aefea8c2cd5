import 'react-native-get-random-values';
import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider, initialWindowMetrics } from 'react-native-safe-area-context';
import { Provider } from 'react-redux';
import Darkroom from './components/stamp/Darkroom';
import Toaster from './components/Toaster';
import { ServicesProvider } from './contexts/ServicesContext';
import CrashScreen from './screens/CrashScreen';
import LaunchGate from './screens/LaunchGate';
import Navigator from './screens/Navigator';
import createStore from './store';

export default function App({ services }) {
  const [store] = useState(() => createStore(services));

  return (
    <ServicesProvider services={services}>
      <Provider store={store}>
        <GestureHandlerRootView>
          <SafeAreaProvider initialMetrics={initialWindowMetrics}>
            <KeyboardProvider preload={false}>
              <StatusBar style="auto" />
              <ErrorBoundary FallbackComponent={CrashScreen} onError={services.app.hideSplash}>
                <LaunchGate>
                  <Navigator />
                  <Darkroom />
                </LaunchGate>
                <Toaster />
              </ErrorBoundary>
            </KeyboardProvider>
          </SafeAreaProvider>
        </GestureHandlerRootView>
      </Provider>
    </ServicesProvider>
  );
}
