import { AppText, Icon, useAppTheme } from '@callboard/ui';
import { StyleSheet } from 'react-native';
import { CONFLICT_ICONS } from '../../../components/conflictIcons';

/** `appearance` comes from useEntryAppearance. */
export function BlockTitle({ appearance, lineCount }) {
  const { colors, tones } = useAppTheme();
  const { title, status, statusIcon, severity, tint } = appearance;
  const conflictColor = severity === 'error' ? colors.error : tones.warning.text;
  return (
    <AppText
      variant="captionStrong"
      color={tint.text}
      numberOfLines={lineCount}
      style={status === 'cancelled' && styles.cancelled}
    >
      {severity && <Icon name={CONFLICT_ICONS[severity]} size={14} color={conflictColor} />}
      {statusIcon && <Icon name={statusIcon} size={14} color={tint.text} />}
      {severity || statusIcon ? `\u00A0${title}` : title}
    </AppText>
  );
}

const styles = StyleSheet.create({
  cancelled: { textDecorationLine: 'line-through' },
});
