import { EmptyState } from '@callboard/ui';
import { AppFrame } from './AppFrame';

export function MissingSettings({ names }) {
  return (
    <AppFrame>
      <EmptyState
        icon="wrench-outline"
        title="Callboard is not set up"
        message={`Build it again with these settings:\n${names.join('\n')}`}
      />
    </AppFrame>
  );
}
