import { startTransition, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';

const PRERENDER_DELAY_MS = 100;

/** Keeps each of `pages` that is already mounted in its slot, and gives the others the free slots. */
function assignSlots(slots, pages) {
  const unassignedPages = pages.filter((page) => !slots.includes(page));
  return pages.map((_, slot) =>
    pages.includes(slots[slot]) ? slots[slot] : unassignedPages.shift(),
  );
}

function withPage(slots, page) {
  return slots.includes(page) ? slots : [page, ...slots.slice(1)];
}

/**
 * Shows `page`, and after a pause renders `previousPage` and `nextPage` hidden, so that turning to
 * one only changes its visibility. Pages are strings; the three slots are recycled between them.
 */
export function PageStack({ page, previousPage, nextPage, renderPage, style, pageStyle }) {
  const [slots, setSlots] = useState([page]);

  useEffect(() => {
    const pages = [page, nextPage, previousPage];
    const prerenderPages = () => setSlots((current) => assignSlots(withPage(current, page), pages));
    const timer = setTimeout(() => startTransition(prerenderPages), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [page, previousPage, nextPage]);

  return (
    <View style={style}>
      {withPage(slots, page).map((slotPage, slot) => (
        <View
          key={slot}
          collapsable={false}
          aria-hidden={slotPage !== page}
          style={[pageStyle, slotPage !== page && styles.hiddenPage]}
        >
          {renderPage(slotPage)}
        </View>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  hiddenPage: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    // In a browser, `visibility` also takes the page's controls out of the tab order.
    ...Platform.select({
      web: { visibility: 'hidden' },
      default: { opacity: 0, pointerEvents: 'none' },
    }),
  },
});
