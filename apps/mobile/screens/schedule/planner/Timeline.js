import { createThemedStyles, FAB_CLEARANCE, spacing } from '@callboard/ui';
import { useLayoutEffect, useRef, useState } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { PageStack } from '../dated/PageStack';
import { SwipeArea } from '../dated/SwipeArea';
import { useScrollEnd } from '../dated/useScrollEnd';
import { DayBlocks } from './DayBlocks';
import { HourGrid } from './HourGrid';

const TOP_PADDING = spacing.lg;

/** The scrolling hour grid with each page's blocks over it. It opens at `initialHour`. */
export function Timeline({ initialHour, dayNavigation, addAppearance, ...gridProps }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const initialOffset = initialHour * gridProps.metrics.hourHeight;
  const [scrollOffset, setScrollOffset] = useState(initialOffset);
  const reportScrollOffset = useScrollEnd(setScrollOffset);

  // react-native-web ignores `contentOffset`.
  useLayoutEffect(() => {
    scrollRef.current.scrollTo({ y: initialOffset, animated: false });
  }, [initialOffset]);

  const renderPage = (dayKey) => (
    <DayBlocks
      dayKey={dayKey}
      topMinute={(scrollOffset - TOP_PADDING) / gridProps.metrics.minuteHeight}
      addAppearance={addAppearance}
      {...gridProps}
    />
  );
  return (
    <ScrollView
      ref={scrollRef}
      contentOffset={{ x: 0, y: initialOffset }}
      onScroll={({ nativeEvent }) => reportScrollOffset(nativeEvent.contentOffset.y)}
      scrollEventThrottle={16}
      style={styles.scroller}
      contentContainerStyle={styles.content}
    >
      <SwipeArea dayNavigation={dayNavigation}>
        <HourGrid {...gridProps} />
        <PageStack renderPage={renderPage} pageStyle={styles.page} />
      </SwipeArea>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  content: { paddingTop: TOP_PADDING, paddingBottom: FAB_CLEARANCE },
  page: { ...StyleSheet.absoluteFill, pointerEvents: 'box-none' },
}));
