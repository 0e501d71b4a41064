import { createContext, useContext } from 'react';

export const OpenDetailContext = createContext(undefined);

/** The route params of the screen that is open beside the calling list; undefined on a phone. */
export function useOpenDetailParams() {
  return useContext(OpenDetailContext);
}
