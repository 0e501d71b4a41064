import { DELIVERY_REASON_LABELS } from '@callboard/core/notices';
import { AppText, ItemRow, Sheet, spacing, Tag } from '@callboard/ui';
import { FlashList } from '@shopify/flash-list';
import { StyleSheet } from 'react-native';
import { usePersonName } from '../../hooks/usePersonName';
import { PersonAvatar } from '../PersonAvatar';

const DELIVERY_TAGS = {
  sent: { label: 'Sent', tone: 'success' },
  no_account: { label: 'No account', tone: 'neutral' },
  failed: { label: 'Failed', tone: 'error' },
};
// The log records these as `no_account` although the person has one.
const NO_PUSH_TAG = { label: 'No push', tone: 'neutral' };

export function RecipientRow({ recipient: { personId, delivered, reason } }) {
  const tagProps = ['push_off', 'no_device'].includes(reason)
    ? NO_PUSH_TAG
    : DELIVERY_TAGS[delivered];
  return (
    <ItemRow
      title={usePersonName(personId)}
      subtitle={DELIVERY_REASON_LABELS[reason]}
      left={<PersonAvatar personId={personId} size={32} />}
      right={<Tag {...tagProps} />}
    />
  );
}

const getPersonId = ({ personId }) => personId;
const renderRecipient = ({ item }) => <RecipientRow recipient={item} />;

export function RecipientSheet({ log, onDismiss }) {
  return (
    <Sheet visible title="Recipients" onDismiss={onDismiss}>
      <FlashList
        tabIndex={0}
        data={log.recipients}
        keyExtractor={getPersonId}
        renderItem={renderRecipient}
        ListHeaderComponent={
          <AppText selectable style={styles.message}>
            {log.message}
          </AppText>
        }
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  message: { paddingHorizontal: spacing.lg, paddingBottom: spacing.md },
});
