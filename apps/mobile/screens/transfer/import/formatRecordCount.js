import { formatCount } from '@callboard/core/text';

export function formatRecordCount(collection, count) {
  return collection === 'people'
    ? formatCount(count, 'person', 'people')
    : formatCount(count, 'event');
}
