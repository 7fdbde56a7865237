import { useKeepAwake } from 'expo-keep-awake';
import { useIsFocused } from 'expo-router';
import type { ReactNode } from 'react';

function WakeLock(): ReactNode {
  useKeepAwake(undefined, { suppressDeactivateWarnings: true });
  return null;
}

/** Holds a wake lock while the screen is focused. A Reader in another tab stays mounted. */
export function KeepAwake(): ReactNode {
  return useIsFocused() && <WakeLock />;
}
