import { AppText, IconAction, spacing, typography } from '@callboard/ui';
import { NavigationContext } from '@react-navigation/native';
import { useContext, useState } from 'react';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { usePane } from '../context/pane';

// A longer agency name needs smaller type to fit beside Home's actions.
const MAX_DISPLAY_TITLE_LENGTH = 12;
const MAX_FONT_SCALE = 1.4;

function countDisplayLines(height) {
  const fontScale = Math.min(PixelRatio.getFontScale(), MAX_FONT_SCALE);
  return Math.round(height / (typography.display.lineHeight * fontScale));
}

export function ScreenHeader({ title, actions }) {
  // Undefined for a screen that is drawn outside the navigator.
  const navigation = useContext(NavigationContext);
  const isRoot = usePane().isTab || !navigation;
  const [wrappedTitle, setWrappedTitle] = useState(null);
  const isDisplay = isRoot && title.length <= MAX_DISPLAY_TITLE_LENGTH && title !== wrappedTitle;

  // Wide letters or large text wrap even a short title, which then takes the smaller type too.
  function detectWrapping({ nativeEvent }) {
    if (isDisplay && countDisplayLines(nativeEvent.layout.height) > 1) setWrappedTitle(title);
  }

  return (
    <View style={[styles.header, isRoot && styles.rootHeader]}>
      {!isRoot && <IconAction icon="arrow-left" label="Back" onPress={() => navigation.goBack()} />}
      <AppText
        role="heading"
        aria-level={1}
        variant={isDisplay ? 'display' : 'heading'}
        color={isRoot ? 'primary' : 'text'}
        numberOfLines={2}
        maxFontSizeMultiplier={MAX_FONT_SCALE}
        onLayout={detectWrapping}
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
    paddingVertical: spacing.xs,
    paddingHorizontal: 6,
  },
  rootHeader: { paddingLeft: spacing.lg, paddingRight: spacing.md },
  title: { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', maxWidth: '62%' },
});
