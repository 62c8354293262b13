import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ComponentType } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';

import { ServicesContext, type Services } from '../services/services';
import { DataProvider } from '../sync/data-provider';
import { AppearanceProvider } from './appearance-provider';
import { routeContext } from './route-context';

export function createApp(services: Services): ComponentType {
  // AppearanceProvider hides the splash screen once the stored state and the fonts have loaded.
  void preventAutoHideAsync();

  return function App() {
    return (
      <GestureHandlerRootView>
        <KeyboardProvider>
          <ServicesContext value={services}>
            <DataProvider>
              <AppearanceProvider>
                <ExpoRoot context={routeContext} />
              </AppearanceProvider>
            </DataProvider>
          </ServicesContext>
        </KeyboardProvider>
      </GestureHandlerRootView>
    );
  };
}
