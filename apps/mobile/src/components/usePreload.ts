import { useEffect } from 'react';

/** Long enough for the screen to paint, and shorter than the time to the user's next action. */
const PRELOAD_DELAY_MS = 100;

/** Calls `preload` `delayMs` after mounting, so that the first use of lazy code or content is fast. */
export function usePreload(preload: () => void, delayMs = PRELOAD_DELAY_MS): void {
  useEffect(() => {
    const timer = setTimeout(preload, delayMs);
    return () => clearTimeout(timer);
  }, [preload, delayMs]);
}
