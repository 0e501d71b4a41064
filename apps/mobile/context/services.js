import { createContext, useContext } from 'react';

export const ServicesContext = createContext(null);

/** Returns `{ firebase, authClient, api, push, media }`. An adapter that is not set up is null. */
export function useServices() {
  return useContext(ServicesContext);
}
