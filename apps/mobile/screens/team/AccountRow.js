import { ROLE_LABELS } from '@callboard/core/permissions';
import { ItemRow } from '@callboard/ui';
import { PersonAvatar } from '../../components/PersonAvatar';
import { useAccount } from '../../context/agency';
import { AccountStateTag } from './AccountStateTag';

export function AccountRow({ account, ...rowProps }) {
  const isOwnAccount = useAccount().id === account.id;
  return (
    <ItemRow
      left={<PersonAvatar personId={account.personId} name={account.fullName} />}
      title={isOwnAccount ? `${account.fullName} (you)` : account.fullName}
      subtitle={`${ROLE_LABELS[account.role]} · ${account.sentTo ?? account.email}`}
      right={<AccountStateTag account={account} />}
      {...rowProps}
    />
  );
}
