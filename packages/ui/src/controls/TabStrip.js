import { useRef } from 'react';
import { ScrollView, useWindowDimensions, View } from 'react-native';
import { AppText } from '../display/AppText';
import { spacing, TOUCH_TARGET } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { Touchable } from './Touchable';

export function TabStrip({ label, tabs, value, onChange, style }) {
  const styles = useStyles();
  const scrollRef = useRef(null);
  const tabOffsetsRef = useRef({});
  // At normal size, the narrow padding lets five tabs fit a 320-point screen.
  const paddingHorizontal = useWindowDimensions().fontScale > 1.15 ? spacing.sm : spacing.xxs;

  function selectTab(tabValue) {
    // The previous tab stays partly visible, so the strip still reads as scrollable.
    scrollRef.current.scrollTo({ x: Math.max(0, tabOffsetsRef.current[tabValue] - TOUCH_TARGET) });
    onChange(tabValue);
  }

  return (
    <ScrollView
      ref={scrollRef}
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
              onLayout={({ nativeEvent }) => {
                tabOffsetsRef.current[tab.value] = nativeEvent.layout.x;
              }}
              onPress={() => selectTab(tab.value)}
              style={[styles.tab, { paddingHorizontal }]}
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
  tabList: { flexGrow: 1, flexDirection: 'row', paddingHorizontal: spacing.xs },
  tab: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    minWidth: TOUCH_TARGET,
    maxWidth: 160,
    minHeight: TOUCH_TARGET,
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
