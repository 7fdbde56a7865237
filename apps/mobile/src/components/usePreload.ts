import { useEffect } from 'react';

/** Long enough for the screen to paint, and shorter than the time to the user's next action. */
const PRELOAD_DELAY_MS = 100;

/** Calls `preload` once the screen has painted, so that its first use of lazy content is fast. */
export function usePreload(preload: () => void): void {
  useEffect(() => {
    const timer = setTimeout(preload, PRELOAD_DELAY_MS);
    return () => clearTimeout(timer);
  }, [preload]);
}
