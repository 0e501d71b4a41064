import { createContext, useContext } from 'react';

/** Where a screen is drawn. `isTab` marks a tab's root; `isSplit` means that panes are side by side. */
export const PaneContext = createContext({ width: null, isTab: false, isSplit: false });

export function usePane() {
  return useContext(PaneContext);
}
