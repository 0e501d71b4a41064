import { AppText, IconAction, spacing } from '@callboard/ui';
import { NavigationContext } from '@react-navigation/native';
import { useContext } from 'react';
import { StyleSheet, View } from 'react-native';
import { usePane } from '../context/pane';

// A longer agency name needs smaller type to fit beside Home's actions.
const MAX_DISPLAY_TITLE_LENGTH = 12;

export function ScreenHeader({ title, actions }) {
  // Undefined for a screen that is drawn outside the navigator.
  const navigation = useContext(NavigationContext);
  const isRoot = usePane().isTab || !navigation;
  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
      <AppText
        role="heading"
        aria-level={1}
        variant={isRoot && title.length <= MAX_DISPLAY_TITLE_LENGTH ? 'display' : 'heading'}
        color={isRoot ? 'primary' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={1.4}
        style={styles.title}
      >
        {title}
      </AppText>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
}

const styles = StyleSheet.create({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.sm,
    minHeight: 60,
    paddingHorizontal: 6,
  },
  rootHeader: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '62%' },
});
