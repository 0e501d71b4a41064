import { createContext, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { spacing } from '../theme/scales';

/** The distance from the viewport's top to a revealed control, which leaves room for its label. */
export const FIELD_SCROLL_MARGIN = 2 * spacing.xxl;

/** Holds the ref of the nearest FormScrollView, or null outside one. */
export const FormScrollContext = createContext(null);

/** A ScrollView that brings a field and its error into view when a form focuses that field. */
export function FormScrollView(scrollProps) {
  const scrollRef = useRef(null);
  return (
    <FormScrollContext value={scrollRef}>
      <ScrollView
        ref={scrollRef}
        keyboardShouldPersistTaps="handled"
        style={styles.scroller}
        {...scrollProps}
      />
    </FormScrollContext>
  );
}

const styles = StyleSheet.create({
  // Only a browser applies these; useFieldRef scrolls on a phone.
  scroller: { scrollPaddingTop: FIELD_SCROLL_MARGIN, scrollPaddingBottom: FIELD_SCROLL_MARGIN },
});
