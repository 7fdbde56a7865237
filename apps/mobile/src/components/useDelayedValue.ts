import { useEffect, useState } from 'react';

const DELAY_MS = 50;

/**
 * Replaces `useDeferredValue` for a list's data. LegendList changes its state while it renders, and
 * loops forever if it measures a row before React commits an interruptible render.
 */
export function useDelayedValue<Value>(value: Value, initialValue: Value = value): Value {
  const [delayedValue, setDelayedValue] = useState(initialValue);

  useEffect(() => {
    const timer = setTimeout(() => setDelayedValue(value), DELAY_MS);
    return () => clearTimeout(timer);
  }, [value]);

  return delayedValue;
}
