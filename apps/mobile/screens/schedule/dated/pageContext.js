import { createContext, useContext, useLayoutEffect, useState } from 'react';
import { createStore, useStore } from 'zustand';

const PageStoreContext = createContext(null);

/**
 * Provides `page`, the first day of the visible page, so that a page turn re-renders only the callers
 * of `usePage`. It is in a store, because a new context value makes React search all three pages.
 */
export function PageProvider({ page, children }) {
  const [store] = useState(() => createStore(() => ({ page })));
  useLayoutEffect(() => store.setState({ page }), [store, page]);
  return <PageStoreContext value={store}>{children}</PageStoreContext>;
}

export function usePage() {
  return useStore(useContext(PageStoreContext), (state) => state.page);
}
