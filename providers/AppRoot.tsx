import { ExpoRoot } from 'expo-router';
import type { ReactElement } from 'react';
import type { Services } from '../services/services';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app', true, /\.tsx$/);

/** The whole app. The production and dev entries differ only in the `services` that they pass. */
export function AppRoot({ services }: { services: Services }): ReactElement {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
