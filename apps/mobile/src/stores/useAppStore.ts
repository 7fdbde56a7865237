import { createContext, use } from 'react';
import { useStore, type ExtractState } from 'zustand';
import type { Stores } from './createStores';

export const StoresContext = createContext<Stores | null>(null);

/** For event handlers and effects: reading through it subscribes to nothing. */
export function useStores(): Stores {
  const stores = use(StoresContext);
  if (!stores) throw new Error('useStores requires a StoresContext provider');
  return stores;
}

export function useAppStore<Name extends keyof Stores, Value>(
  name: Name,
  selector: (state: ExtractState<Stores[Name]>) => Value,
): Value {
  return useStore(useStores()[name], selector);
}
