import { memo } from 'react';
import { Platform, StyleSheet, View } from 'react-native';
import { useDeferredPages, usePages } from './pageContext';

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

/**
 * Renders each page of PageProvider, so that turning to a neighbour only changes an opacity.
 * `pageStyle` must lay the pages over each other.
 */
export function PageStack({ renderPage, pageStyle = StyleSheet.absoluteFill }) {
  const { page, slots } = usePages();
  // In a browser, `inert` blocks focus and clicks. Changing it restyles a whole page, so it is deferred.
  const deferredPages = useDeferredPages();
  const interactiveSlot = deferredPages.slots.indexOf(deferredPages.page);

  return slots.map((slotPage, slot) => (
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
    web: { opacity: 0 },
    default: { opacity: 0, pointerEvents: 'none' },
  }),
});
