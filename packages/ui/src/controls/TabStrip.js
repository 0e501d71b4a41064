import { ScrollView, View } from 'react-native';
import { AppText } from '../display/AppText';
import { spacing, TOUCH_TARGET } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { Touchable } from './Touchable';

export function TabStrip({ label, tabs, value, onChange, style }) {
  const styles = useStyles();
  return (
    <ScrollView
      horizontal
      keyboardShouldPersistTaps="handled"
      showsHorizontalScrollIndicator={false}
      style={[styles.scroller, style]}
      contentContainerStyle={styles.content}
    >
      <View role="tablist" aria-label={label} style={styles.tabList}>
        {tabs.map((tab) => {
          const isSelected = tab.value === value;
          return (
            <Touchable
              key={tab.value}
              role="tab"
              aria-selected={isSelected}
              onPress={() => onChange(tab.value)}
              style={styles.tab}
            >
              <AppText variant="captionStrong" color={isSelected ? 'primary' : 'textSecondary'}>
                {tab.label}
              </AppText>
              {isSelected && <View style={styles.indicator} />}
            </Touchable>
          );
        })}
      </View>
    </ScrollView>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  scroller: { flexGrow: 0, flexShrink: 0 },
  content: { flexGrow: 1 },
  tabList: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.sm },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: 160,
    minHeight: TOUCH_TARGET,
    paddingHorizontal: spacing.sm,
  },
  indicator: {
    position: 'absolute',
    left: 0,
    right: 0,
    bottom: 0,
    height: 3,
    borderTopLeftRadius: 3,
    borderTopRightRadius: 3,
    backgroundColor: colors.primary,
  },
}));
