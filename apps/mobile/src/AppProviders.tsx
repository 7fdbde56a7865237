import { useFonts } from 'expo-font';
import { useEffect, useState, type ReactNode } from 'react';
import { useStore } from 'zustand';
import { ServicesContext, type Services } from '@/services/services';
import { createStores } from '@/stores/createStores';
import { StoresContext } from '@/stores/useAppStore';
import { FONT_SOURCES } from '@/theme/fonts';

interface AppProvidersProps {
  services: Services;
  children: ReactNode;
}

/** Provides the services and stores, and renders `children` once fonts and saved data are loaded. */
export function AppProviders({ services, children }: AppProvidersProps): ReactNode {
  const [stores] = useState(() => createStores(services));
  const isSavedDataLoaded = useStore(stores.savedData, (state) => state.isLoaded);
  const [areFontsLoaded, fontError] = useFonts(FONT_SOURCES);

  useEffect(() => {
    void stores.savedData.getState().load();
  }, [stores]);

  const isReady = isSavedDataLoaded && (areFontsLoaded || fontError !== null);
  return (
    <ServicesContext value={services}>
      <StoresContext value={stores}>{isReady && children}</StoresContext>
    </ServicesContext>
  );
}
