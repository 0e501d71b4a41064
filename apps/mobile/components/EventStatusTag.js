import { EVENT_STATUS_LABELS } from '@callboard/core/records';
import { Tag } from '@callboard/ui';

const STATUS_TONES = {
  draft: 'warning',
  confirmed: 'success',
  cancelled: 'error',
  done: 'neutral',
};

export function EventStatusTag({ status }) {
  return <Tag label={EVENT_STATUS_LABELS[status]} tone={STATUS_TONES[status]} />;
}
