import { addMonths, formatMonth, getMonthGridRange, getMonthStart } from '@callboard/core/time';
import { FAB_CLEARANCE, Panel, spacing } from '@callboard/ui';
import { memo } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { DateToolbar } from '../dated/DateToolbar';
import { Deferred } from '../dated/Deferred';
import { WeekdayRow } from '../dated/MonthGrid';
import { PageProvider } from '../dated/pageContext';
import { PageStack } from '../dated/PageStack';
import { RangeNotice } from '../dated/RangeNotice';
import { SwipeArea } from '../dated/SwipeArea';
import { useDayNavigation } from '../dated/useDayNavigation';
import { CalendarLegend } from './CalendarLegend';
import { MonthFrame } from './MonthFrame';
import { MonthPage } from './MonthPage';
import { MonthTargets } from './MonthTargets';

const CalendarLayout = memo(function CalendarLayout({ personId, dayNavigation, onOpenDay }) {
  const { firstWeekday } = useTimeFormat();
  return (
    <ScrollView contentContainerStyle={styles.content}>
      <Panel padded={false} style={styles.panel}>
        <DateToolbar formatTitle={formatMonth} pageName="month" dayNavigation={dayNavigation} />
        <RangeNotice getRange={(month) => getMonthGridRange(month, firstWeekday)} />
        <WeekdayRow />
        <SwipeArea dayNavigation={dayNavigation}>
          <MonthFrame>
            <PageStack renderPage={(month) => <MonthPage month={month} personId={personId} />} />
            <Deferred>
              <MonthTargets
                personId={personId}
                dayNavigation={dayNavigation}
                onSelect={onOpenDay}
              />
            </Deferred>
          </MonthFrame>
        </SwipeArea>
      </Panel>
      <CalendarLegend />
    </ScrollView>
  );
});

export function CalendarView({ day, personId, onDayChange, onOpenDay }) {
  const dayNavigation = useDayNavigation(day, addMonths, onDayChange);
  return (
    <PageProvider page={getMonthStart(day)} shiftPage={addMonths} resetKey={personId}>
      <CalendarLayout personId={personId} dayNavigation={dayNavigation} onOpenDay={onOpenDay} />
    </PageProvider>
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
});
