import { Tag } from '@callboard/ui';

export function PendingTag() {
  return <Tag label="Waiting to sync" icon="cloud-upload-outline" />;
}
