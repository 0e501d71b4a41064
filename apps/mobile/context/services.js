import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns the services that createApp builds. An adapter that is not set up is null. */
export function useServices() {
  return useContext(ServicesContext);
}
