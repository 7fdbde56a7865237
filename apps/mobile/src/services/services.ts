import { createContext, use } from 'react';
import type { AudioServices } from './audio';
import type { SavedDataServices } from './savedData';
import type { SharingServices } from './sharing';

/** Everything that an entry point passes to `<App>`. */
export type Services = AudioServices & SavedDataServices & SharingServices;

export const ServicesContext = createContext<Services | null>(null);

export function useServices(): Services {
  const services = use(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext provider');
  return services;
}
