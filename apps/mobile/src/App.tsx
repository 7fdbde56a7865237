import '@/theme/global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import type { Services } from '@/services/services';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

// RootLayout hides the splash screen when it mounts.
void preventAutoHideAsync();

export function App({ services }: { services: Services }): ReactNode {
  return (
    <AppProviders services={services}>
      <ExpoRoot context={routeContext} />
    </AppProviders>
  );
}
