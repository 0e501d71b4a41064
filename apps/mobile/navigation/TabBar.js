import {
  AppText,
  createThemedStyles,
  Icon,
  radii,
  spacing,
  TOUCH_TARGET,
  Touchable,
} from '@callboard/ui';
import { useWindowDimensions, View } from 'react-native';
import { BrandMark } from '../components/BrandMark';
import { TABS } from '../lib/tabs';
import { getPaneLayout } from './paneLayout';

/** A bottom bar on a phone, a rail on a tablet and a sidebar on a desktop. */
export function TabBar({ state, navigation, insets }) {
  const styles = useStyles();
  const { isSplit, hasSidebar, navigationWidth } = getPaneLayout(useWindowDimensions());

  function selectTab(name) {
    // Only the stack asks an open form's leave guard before closing it.
    const stack = navigation.getParent();
    (stack.getState().index > 0 ? stack : navigation).navigate(name);
  }

  const barStyle = isSplit
    ? [styles.sideBar, { width: navigationWidth, paddingTop: insets.top }]
    : [styles.bottomBar, { paddingBottom: insets.bottom }];

  return (
    <View role="navigation" style={barStyle}>
      {isSplit && (
        <View style={[styles.brand, hasSidebar && styles.sidebarItem]}>
          <BrandMark size={32} />
          {hasSidebar && (
            <AppText variant="heading" maxFontSizeMultiplier={1.3}>
              Callboard
            </AppText>
          )}
        </View>
      )}
      <View role="tablist" aria-label="Main" style={isSplit ? styles.sideTabs : styles.bottomTabs}>
        {state.routes.map(({ key, name }, index) => {
          const isSelected = index === state.index;
          const color = isSelected ? 'primary' : 'textSecondary';
          return (
            <Touchable
              key={key}
              role="tab"
              aria-label={TABS[name].label}
              aria-selected={isSelected}
              onPress={() => selectTab(name)}
              style={[
                styles.tab,
                !isSplit && styles.bottomTab,
                hasSidebar && [styles.sidebarItem, styles.sidebarTab],
                isSplit && isSelected && styles.selectedSideTab,
              ]}
            >
              <Icon name={TABS[name].icon} size={24} color={color} />
              <AppText
                variant={hasSidebar ? 'label' : 'smallStrong'}
                color={color}
                maxFontSizeMultiplier={1.3}
                style={styles.label}
              >
                {TABS[name].label}
              </AppText>
            </Touchable>
          );
        })}
      </View>
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  bottomBar: { borderTopWidth: 1, borderTopColor: colors.line, backgroundColor: colors.surface },
  sideBar: {
    paddingHorizontal: 6,
    borderRightWidth: 1,
    borderRightColor: colors.line,
    backgroundColor: colors.surface,
  },
  brand: { minHeight: 60, alignItems: 'center', justifyContent: 'center' },
  bottomTabs: { flexDirection: 'row' },
  sideTabs: { gap: spacing.xs, paddingTop: spacing.sm },
  tab: {
    alignItems: 'center',
    justifyContent: 'center',
    gap: spacing.xxs,
    paddingVertical: 9,
    borderRadius: radii.md,
  },
  bottomTab: { flex: 1 },
  sidebarItem: {
    flexDirection: 'row',
    justifyContent: 'flex-start',
    gap: spacing.md,
    paddingHorizontal: spacing.md,
  },
  sidebarTab: { minHeight: TOUCH_TARGET, gap: spacing.lg, paddingHorizontal: spacing.lg },
  selectedSideTab: { backgroundColor: colors.primaryContainer },
  label: { textAlign: 'center' },
}));
