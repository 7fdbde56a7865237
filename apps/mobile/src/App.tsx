import '@/theme/global.css';
import { ExpoRoot } from 'expo-router';
import { preventAutoHideAsync } from 'expo-splash-screen';
import type { ReactNode } from 'react';
import { usePreload } from '@/components/usePreload';
import type { Services } from '@/services/services';
import { AppProviders } from './AppProviders';

const routeContext = require.context('../app');

// RootLayout hides the splash screen when it mounts.
void preventAutoHideAsync();

function loadRootLayout(): void {
  routeContext('./_layout.tsx');
}

/** Evaluates every screen's modules, which reads no content. */
function loadRoutes(): void {
  for (const key of routeContext.keys()) routeContext(key);
}

function Routes(): ReactNode {
  usePreload(loadRoutes);
  return <ExpoRoot context={routeContext} />;
}

export function App({ services }: { services: Services }): ReactNode {
  // The layout's modules are evaluated while AppProviders waits for the fonts and saved data.
  usePreload(loadRootLayout, 0);
  return (
    <AppProviders services={services}>
      <Routes />
    </AppProviders>
  );
}
