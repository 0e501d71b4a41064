import { StyleSheet, View } from 'react-native';
import { Touchable } from '../controls/Touchable';
import { isLargeText } from '../theme/fontScale';
import { radii, spacing, TOUCH_TARGET } from '../theme/scales';
import { useAppTheme } from '../theme/themeContext';
import { AppText } from './AppText';
import { Icon } from './Icon';
import { MessageText } from './MessageText';

const TONE_ICONS = { error: 'alert', warning: 'alert', success: 'check-circle-outline' };

/** An inline message. `children` is text, which may hold nested Text. */
export function Callout({ tone = 'primary', icon, title, actionLabel, onAction, style, children }) {
  const { background, text } = useAppTheme().tones[tone];
  const isStacked = isLargeText();
  const action =
    actionLabel && onAction ? (
      <Touchable onPress={onAction} style={[styles.action, !isStacked && styles.inlineAction]}>
        <AppText variant="captionStrong" color={text} style={styles.actionLabel}>
          {actionLabel}
        </AppText>
      </Touchable>
    ) : null;
  return (
    <View style={[styles.callout, { backgroundColor: background }, style]}>
      <Icon
        name={icon ?? TONE_ICONS[tone] ?? 'information-outline'}
        size={18}
        color={text}
        style={styles.icon}
      />
      <View role={tone === 'error' ? 'alert' : undefined} style={styles.message}>
        {title ? (
          <AppText variant="captionStrong" color={text}>
            {title}
          </AppText>
        ) : null}
        {children ? (
          <MessageText variant="caption" color={text}>
            {children}
          </MessageText>
        ) : null}
        {isStacked && action}
      </View>
      {!isStacked && action}
    </View>
  );
}

const styles = StyleSheet.create({
  callout: {
    flexDirection: 'row',
    gap: spacing.sm,
    paddingHorizontal: spacing.md,
    borderRadius: radii.md,
  },
  icon: { marginTop: 13 },
  message: { flex: 1, gap: spacing.xxs, paddingVertical: 13 },
  action: { minWidth: TOUCH_TARGET, minHeight: TOUCH_TARGET, justifyContent: 'center' },
  inlineAction: { maxWidth: '40%' },
  actionLabel: { textAlign: 'right', textDecorationLine: 'underline' },
});
