const TICK_MS = 250;

export interface Watchdog {
  /** Starts the timeout, or starts it again from zero. */
  restart: () => void;
  stop: () => void;
}

/**
 * Calls `onTimeout` after `timeoutMs` of running time without a restart. It counts ticks because a
 * single timer would also count the time for which the app was suspended, and fire on its return.
 */
export function createWatchdog(timeoutMs: number, onTimeout: () => void): Watchdog {
  let timer: ReturnType<typeof setInterval> | undefined;
  let elapsedMs = 0;

  function stop(): void {
    clearInterval(timer);
    timer = undefined;
  }

  function handleTick(): void {
    elapsedMs += TICK_MS;
    if (elapsedMs < timeoutMs) return;
    stop();
    onTimeout();
  }

  function restart(): void {
    elapsedMs = 0;
    timer ??= setInterval(handleTick, TICK_MS);
  }

  return { restart, stop };
}
