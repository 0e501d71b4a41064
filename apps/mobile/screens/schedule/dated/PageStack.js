import { assignViewSlots } from '@callboard/core/schedule';
import { memo, startTransition, useDeferredValue, useEffect, useState } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { usePage } from './pageContext';

const PRERENDER_DELAY_MS = 100;

const PageSlot = memo(function PageSlot({ page, isVisible, isInert, renderPage, style }) {
  return (
    <View
      collapsable={false}
      aria-hidden={!isVisible}
      inert={isInert}
      style={[styles.page, style, !isVisible && styles.hiddenPage]}
    >
      {renderPage(page)}
    </View>
  );
});

/** A page that has no slot replaces the visible page, and reuses its views. */
function showPage({ slots, visiblePage }, page) {
  return {
    visiblePage: page,
    slots: slots.includes(page) ? slots : slots.map((key) => (key === visiblePage ? page : key)),
  };
}

/**
 * Shows the page of PageProvider, and after a pause renders its two neighbours hidden, so that turning
 * to one only changes an opacity. `shiftPage(page, step)` must be stable.
 */
export function PageStack({ shiftPage, renderPage, pageStyle }) {
  const page = usePage();
  const [stack, setStack] = useState({ slots: [page], visiblePage: page });
  if (stack.visiblePage !== page) setStack(showPage(stack, page));
  // In a browser, `inert` blocks focus and clicks. Changing it restyles a whole page, so it is deferred.
  const interactiveSlot = useDeferredValue(stack.slots.indexOf(stack.visiblePage));

  useEffect(() => {
    function prerenderPages() {
      const pages = [page, shiftPage(page, 1), shiftPage(page, -1)];
      setStack((current) =>
        current.visiblePage === page
          ? { ...current, slots: assignViewSlots(current.slots, pages) }
          : current,
      );
    }
    const timer = setTimeout(() => startTransition(prerenderPages), PRERENDER_DELAY_MS);
    return () => clearTimeout(timer);
  }, [page, shiftPage]);

  return stack.slots.map((slotPage, slot) => (
    <PageSlot
      key={slot}
      page={slotPage}
      isVisible={slotPage === page}
      isInert={slot !== interactiveSlot}
      renderPage={renderPage}
      style={pageStyle}
    />
  ));
}

const styles = StyleSheet.create({
  // Without this hint, a browser does not paint a transparent page ahead.
  page: Platform.select({ web: { willChange: 'opacity' }, default: {} }),
  hiddenPage: Platform.select({
    // A change of `position` would make a browser discard the painted page.
    web: { opacity: 0, flexBasis: 0 },
    default: { opacity: 0, position: 'absolute', top: 0, left: 0, right: 0, pointerEvents: 'none' },
  }),
});
