import { createContext, useContext } from 'react';

/** Holds the first day of the visible page, so that a page turn re-renders only its consumers. */
export const PageContext = createContext(null);

export function usePage() {
  return useContext(PageContext);
}
