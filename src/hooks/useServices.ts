import { createContext, useContext } from 'react';

import type { Services } from '@/types/services';

export const ServicesContext = createContext<Services | null>(null);

/** For listeners and constants. Data goes through the store's endpoints. */
export function useServices(): Services {
  const services = useContext(ServicesContext);
  if (!services) throw new Error('useServices requires a ServicesContext value');
  return services;
}
