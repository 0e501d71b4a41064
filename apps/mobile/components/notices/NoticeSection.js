import { hasChangedSinceNotice, sortLatestFirst, summarizeDelivery } from '@callboard/core/notices';
import { joinDetails } from '@callboard/core/text';
import { Callout, ItemRow, Panel, SectionHeading } from '@callboard/ui';
import { useState } from 'react';
import { useEventChildren } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { RecipientRow, RecipientSheet } from './RecipientSheet';

const MAX_INLINE_RECIPIENTS = 6;

const useNoticeLogs = (event) => sortLatestFirst(useEventChildren('notificationLogs', event.id));

function NoticePanel({ log, isLatest }) {
  const { formatDateTime } = useTimeFormat();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const listsRecipients = isLatest && log.recipients.length <= MAX_INLINE_RECIPIENTS;
  const details = [formatDateTime(log.sentAt), log.sentByName, summarizeDelivery(log.recipients)];
  return (
    <>
      <Panel divided>
        <ItemRow
          title={log.message}
          subtitle={joinDetails(details)}
          onPress={listsRecipients ? undefined : () => setIsSheetOpen(true)}
        />
        {listsRecipients &&
          log.recipients.map((recipient) => (
            <RecipientRow key={recipient.personId} recipient={recipient} />
          ))}
      </Panel>
      {isSheetOpen && <RecipientSheet log={log} onDismiss={() => setIsSheetOpen(false)} />}
    </>
  );
}

export function NoticeSection({ event }) {
  const logs = useNoticeLogs(event);
  const [isExpanded, setIsExpanded] = useState(false);
  if (logs.length === 0) return null;
  return (
    <>
      <SectionHeading
        title="Updates sent"
        actionLabel={isExpanded ? 'Show latest' : `View all ${logs.length}`}
        onAction={logs.length > 1 ? () => setIsExpanded(!isExpanded) : undefined}
      />
      {logs.slice(0, isExpanded ? undefined : 1).map((log, index) => (
        <NoticePanel key={log.id} log={log} isLatest={index === 0} />
      ))}
    </>
  );
}

export function StaleNoticeCallout({ event }) {
  const logs = useNoticeLogs(event);
  const personIds = useScheduleQuery((index) => index.getActiveParticipantIds(event), [event]);
  if (!hasChangedSinceNotice(event, personIds, logs)) return null;
  return (
    <Callout tone="warning" icon="bell-alert-outline">
      Changed since the last update was sent
    </Callout>
  );
}
