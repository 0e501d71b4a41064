import { addMonths, formatMonth, getMonthGridRange, getMonthStart } from '@callboard/core/time';
import { FAB_CLEARANCE, Panel, spacing } from '@callboard/ui';
import { ScrollView, StyleSheet } from 'react-native';
import { useTimeFormat } from '../../../lib/useTimeFormat';
import { DateToolbar } from '../dated/DateToolbar';
import { WeekdayRow } from '../dated/MonthGrid';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { SwipeArea } from '../dated/SwipeArea';
import { useDayNavigation } from '../dated/useDayNavigation';
import { CalendarLegend } from './CalendarLegend';
import { MonthPage } from './MonthPage';

export function CalendarView({ day, personId, onDayChange, onOpenDay }) {
  const dayNavigation = useDayNavigation(day, addMonths, onDayChange);
  const { firstWeekday } = useTimeFormat();
  const month = getMonthStart(day);

  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Panel padded={false} style={styles.panel}>
        <DateToolbar
          title={formatMonth(month)}
          pageName="month"
          day={day}
          dayNavigation={dayNavigation}
        />
        <RangeNotice {...getMonthGridRange(month, firstWeekday)} />
        <WeekdayRow />
        <SwipeArea dayNavigation={dayNavigation}>
          <PageStack
            key={personId}
            page={month}
            previousPage={addMonths(month, -1)}
            nextPage={addMonths(month, 1)}
            renderPage={(page) => (
              <MonthPage month={page} personId={personId} onSelect={onOpenDay} />
            )}
            style={styles.pages}
          />
        </SwipeArea>
      </Panel>
      <CalendarLegend />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  content: {
    alignSelf: 'center',
    width: '100%',
    maxWidth: 960,
    gap: spacing.md,
    padding: spacing.lg,
    paddingBottom: FAB_CLEARANCE,
  },
  panel: { paddingBottom: spacing.xs },
  // A hidden six-week month must not extend the scroll area.
  pages: { overflow: 'hidden' },
});
