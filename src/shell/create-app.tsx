import { ExpoRoot } from 'expo-router';
import type { ComponentType } from 'react';

import { ServicesContext, type Services } from '../services/services';
import { routeContext } from './route-context';

export function createApp(services: Services): ComponentType {
  return function App() {
    return (
      <ServicesContext value={services}>
        <ExpoRoot context={routeContext} />
      </ServicesContext>
    );
  };
}
