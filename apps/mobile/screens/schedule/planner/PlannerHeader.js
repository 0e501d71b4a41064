import { hasAllDayEntries } from '@callboard/core/schedule';
import { spacing } from '@callboard/ui';
import { memo } from 'react';
import { View } from 'react-native';
import { useScheduleQuery } from '../../../context/schedule';
import { Deferred } from '../dated/Deferred';
import { usePages } from '../dated/pageContext';
import { PageStack } from '../dated/PageStack';
import { AllDayRow } from './AllDayRow';
import { WeekStrip } from './WeekStrip';
import { WeekStripTargets } from './WeekStripTargets';

const HeaderPages = memo(function HeaderPages({ hasAllDayRow, dayNavigation, ...pageProps }) {
  const { weekStripHeight, allDayHeight } = pageProps.metrics;
  const renderPage = (dayKey) => (
    <>
      <WeekStrip dayKey={dayKey} metrics={pageProps.metrics} />
      <AllDayRow dayKey={dayKey} {...pageProps} />
    </>
  );
  return (
    <View style={{ height: weekStripHeight + (hasAllDayRow ? allDayHeight + spacing.xs : 0) }}>
      <Deferred>
        <WeekStripTargets height={weekStripHeight} dayNavigation={dayNavigation} />
      </Deferred>
      <PageStack renderPage={renderPage} />
    </View>
  );
});

/** The week strip and the all-day row, with the height that the visible page needs. */
export function PlannerHeader(props) {
  const { personId } = props;
  const { page } = usePages();
  const hasAllDayRow = useScheduleQuery(
    (index) => hasAllDayEntries(index, { dayKey: page, personId }),
    [page, personId],
  );
  return <HeaderPages hasAllDayRow={hasAllDayRow} {...props} />;
}
