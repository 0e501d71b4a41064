import {
  createThemedStyles,
  EmptyState,
  Fab,
  FAB_CLEARANCE,
  SearchField,
  spacing,
} from '@callboard/ui';
import { useState } from 'react';
import { View } from 'react-native';
import { ItemList } from '../../components/ItemList';
import { Screen } from '../../components/Screen';
import { useCan } from '../../context/agency';
import { useAccounts } from '../../hooks/useAccounts';
import { AccountRow } from './AccountRow';

export function UsersScreen({ navigation }) {
  const styles = useStyles();
  const canInvite = useCan()('create', 'accounts');
  const [query, setQuery] = useState('');
  const accounts = useAccounts(query);
  const isOnlyUser = query === '' && accounts.length === 1;

  return (
    <Screen
      title="Users"
      scroll={false}
      subheader={
        <SearchField
          label="Search users"
          value={query}
          onChangeText={setQuery}
          style={styles.search}
        />
      }
      fab={
        canInvite && (
          <Fab
            icon="account-plus"
            label="Invite a user"
            onPress={() => navigation.navigate('InviteUser')}
          />
        )
      }
    >
      <View style={styles.list}>
        <ItemList
          data={accounts}
          keyExtractor={(account) => account.id}
          contentContainerStyle={styles.listContent}
          renderItem={({ item: account }) => (
            <AccountRow
              account={account}
              numberOfLines={1}
              onPress={() => navigation.navigate('UserPermissions', { accountId: account.id })}
            />
          )}
          ListEmptyComponent={
            <EmptyState
              icon="magnify"
              title="No user found"
              message="Try another name or address."
            />
          }
          ListFooterComponent={
            isOnlyUser && canInvite ? (
              <EmptyState
                icon="account-multiple-plus-outline"
                title="Invite your team"
                message="Bookers share the diary with you. Talents see their own schedule and get your updates."
              />
            ) : null
          }
        />
      </View>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  search: { marginHorizontal: spacing.lg, marginBottom: spacing.md },
  list: { flex: 1, backgroundColor: colors.surface },
  listContent: { paddingTop: spacing.sm, paddingBottom: FAB_CLEARANCE },
}));
