import { assignViewSlots } from '@callboard/core/schedule';
import {
  createContext,
  startTransition,
  useContext,
  useDeferredValue,
  useEffect,
  useLayoutEffect,
  useRef,
  useState,
} from 'react';

const PRERENDER_DELAY_MS = 100;

const PagesContext = createContext(null);
const DeferredPagesContext = createContext(null);
const IsTurningRefContext = createContext(null);

/** A page that has no slot replaces the visible page, and reuses its views. */
function showPage(pages, page) {
  const slots = pages.slots.includes(page)
    ? pages.slots
    : pages.slots.map((slotPage) => (slotPage === pages.page ? page : slotPage));
  return { ...pages, page, slots };
}

/**
 * Provides `{page, slots}`: the first day of the visible page, and of each mounted one. After a pause,
 * the neighbours from `shiftPage(page, step)` get slots. A new `resetKey` unmounts them.
 */
export function PageProvider({ page, shiftPage, resetKey, children }) {
  const initialPages = { page, slots: [page], resetKey };
  const [pages, setPages] = useState(initialPages);
  if (pages.resetKey !== resetKey) setPages(initialPages);
  else if (pages.page !== page) setPages(showPage(pages, page));
  const deferredPages = useDeferredValue(pages);
  const isTurningRef = useRef(false);
  useLayoutEffect(() => {
    isTurningRef.current = deferredPages.page !== page;
  });

  useEffect(() => {
    function addNeighbours(current) {
      if (current.page !== page) return current;
      const slotPages = [page, shiftPage(page, 1), shiftPage(page, -1)];
      return { ...current, slots: assignViewSlots(current.slots, slotPages) };
    }
    const prerenderPages = () => startTransition(() => setPages(addNeighbours));
    const timer = setTimeout(prerenderPages, PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [page, shiftPage, resetKey]);

  return (
    <IsTurningRefContext value={isTurningRef}>
      <DeferredPagesContext value={deferredPages}>
        <PagesContext value={pages}>{children}</PagesContext>
      </DeferredPagesContext>
    </IsTurningRefContext>
  );
}

export function usePages() {
  return useContext(PagesContext);
}

/** Follows `usePages` once a page turn is painted. Use it for whatever that frame does not need. */
export function useDeferredPages() {
  return useContext(DeferredPagesContext);
}

/** Returns a ref that is true from a page turn until its deferred render. */
export function useIsTurningRef() {
  return useContext(IsTurningRefContext);
}
