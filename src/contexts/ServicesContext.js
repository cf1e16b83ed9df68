import { createContext } from 'react';
import { useProvided } from './useProvided.js';

const ServicesContext = createContext(null);

export function ServicesProvider({ services, children }) {
  return <ServicesContext value={services}>{children}</ServicesContext>;
}

/** The services that the entry point handed in. */
export const useServices = () => useProvided(ServicesContext, 'ServicesProvider');
