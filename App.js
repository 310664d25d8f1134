import { StatusBar } from 'expo-status-bar';
import { useState } from 'react';
import { I18nextProvider } from 'react-i18next';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import ErrorBoundary from './src/components/ErrorBoundary';
import StartupGate from './src/components/StartupGate';
import { DirectionProvider } from './src/context/DirectionContext';
import { ServicesProvider } from './src/context/ServicesContext';
import RootNavigator from './src/navigation/RootNavigator';
import { createAppServices } from './src/services/appServices';

const App = ({ device }) => {
  const [services] = useState(() => createAppServices(device));

  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="dark" />
        <ServicesProvider value={services}>
          <I18nextProvider i18n={services.i18n}>
            <DirectionProvider>
              <StartupGate>
                <ErrorBoundary>
                  <RootNavigator />
                </ErrorBoundary>
              </StartupGate>
            </DirectionProvider>
          </I18nextProvider>
        </ServicesProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
};

export default App;
