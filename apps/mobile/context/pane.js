import { createContext, useContext, useMemo } from 'react';

const PaneContext = createContext({ width: null, isTab: false, isSplit: false });

/** Where the calling screen is drawn. `isTab` marks a tab's root; `isSplit` means that panes are side by side. */
export function usePane() {
  return useContext(PaneContext);
}

export function PaneProvider({ width, isTab = false, isSplit, children }) {
  const pane = useMemo(() => ({ width, isTab, isSplit }), [width, isTab, isSplit]);
  return <PaneContext value={pane}>{children}</PaneContext>;
}
