import { createThemedStyles, FAB_CLEARANCE, spacing } from '@callboard/ui';
import { useLayoutEffect, useRef } from 'react';
import { ScrollView } from 'react-native';
import { SwipeArea } from '../dated/SwipeArea';
import { HourGrid } from './HourGrid';

/** The scrolling hour grid. It opens at `initialHour`, and `children` are laid over it. */
export function Timeline({ initialHour, dayNavigation, children, ...gridProps }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const initialOffset = initialHour * gridProps.metrics.hourHeight;

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  return (
    <ScrollView
      ref={scrollRef}
      contentOffset={{ x: 0, y: initialOffset }}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SwipeArea dayNavigation={dayNavigation}>
        <HourGrid {...gridProps} />
        {children}
      </SwipeArea>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  content: { paddingTop: spacing.lg, paddingBottom: FAB_CLEARANCE },
}));
