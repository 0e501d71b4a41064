import { AppText, Icon, useAppTheme } from '@callboard/ui';
import { StyleSheet } from 'react-native';

/** `appearance` comes from useEntryAppearance. */
export function BlockTitle({ appearance, lineCount }) {
  const { colors, tones } = useAppTheme();
  const { title, status, statusIcon, severity, tint } = appearance;
  const conflictIcon =
    severity === 'error'
      ? { name: 'alert', color: colors.error }
      : { name: 'alert-outline', color: tones.warning.text };
  return (
    <AppText
      variant="captionStrong"
      color={tint.text}
      numberOfLines={lineCount}
      style={status === 'cancelled' && styles.cancelled}
    >
      {severity && <Icon size={14} {...conflictIcon} />}
      {statusIcon && <Icon name={statusIcon} size={14} color={tint.text} />}
      {severity || statusIcon ? ` ${title}` : title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
