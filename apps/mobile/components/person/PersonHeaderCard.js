import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { joinDetails } from '@callboard/core/text';
import { AppText, isLargeText, Panel, spacing, Tag } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '../../context/agency';
import { PendingTag } from '../PendingTag';
import { PersonAvatar } from '../PersonAvatar';

const LONG_NAME_LENGTH = 32;
const ACCOUNT_TAGS = {
  none: { label: 'No account', tone: 'neutral' },
  invited: { label: 'Invited', tone: 'warning' },
  active: { label: 'Account active', tone: 'success' },
  disabled: { label: 'Account disabled', tone: 'error' },
};

export function PersonHeaderCard({ person, children }) {
  const isPending = useIsPending('people', person.id);
  return (
    <Panel style={styles.card}>
      <View style={isLargeText() ? styles.stackedIdentity : styles.identity}>
        <PersonAvatar personId={person.id} size={80} />
        <View style={styles.text}>
          <AppText
            role="heading"
            aria-level={2}
            variant={person.fullName.length > LONG_NAME_LENGTH ? 'heading' : 'title'}
            selectable
          >
            {person.fullName}
          </AppText>
          <AppText variant="caption" color="textSecondary">
            {joinDetails(person.tags) || PERSON_KIND_LABELS[person.kind]}
          </AppText>
          <View style={styles.tags}>
            {!person.shared && <Tag {...ACCOUNT_TAGS[person.accountState ?? 'none']} />}
            {isPending && <PendingTag />}
          </View>
        </View>
      </View>
      {children}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.lg },
  identity: { flexDirection: 'row', alignItems: 'center', gap: spacing.lg },
  stackedIdentity: { gap: spacing.sm },
  text: { flexShrink: 1, gap: spacing.xxs },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.xs, marginTop: spacing.xs },
});
