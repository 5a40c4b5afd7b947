import type { ReactElement } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';
import { StartupGate } from './src/components/app/StartupGate';
import { ToastHost } from './src/components/common';
import { AppProviders } from './src/context/AppProviders';
import { AppNavigator } from './src/navigation/AppNavigator';
import type { Services } from './src/services';
import type { Stores } from './src/stores';

type AppProps = { services: Services; stores: Stores };

export function App({ services, stores }: AppProps): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <KeyboardProvider>
          <AppProviders services={services} stores={stores}>
            <StartupGate>
              <AppNavigator />
            </StartupGate>
            <ToastHost />
          </AppProviders>
        </KeyboardProvider>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}
