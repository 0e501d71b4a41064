import { Tag } from '@callboard/ui';
import { useNow } from '../../hooks/useNow';

const STATE_TAGS = {
  active: { label: 'Active', tone: 'success' },
  invited: { label: 'Invited', tone: 'warning' },
  expired: { label: 'Invite expired', tone: 'neutral' },
  disabled: { label: 'Disabled', tone: 'error' },
};

export function AccountStateTag({ account }) {
  const now = useNow();
  const hasExpired = account.state === 'invited' && account.expiresAt <= now;
  return <Tag {...STATE_TAGS[hasExpired ? 'expired' : account.state]} />;
}
