import { Icon, typography, useAppTheme } from '@callboard/ui';
import { StyleSheet, Text } from 'react-native';
import { CONFLICT_ICONS } from '../../../components/conflictIcons';
import { CLIPPED_OVERFLOW } from '../dated/paintLayer';

/** The icons and title of a block. `appearance` comes from useBlockAppearance. */
export function BlockTitle({ appearance, style, ...textProps }) {
  const { colors, tones } = useAppTheme();
  const { title, status, statusIcon, severity, tint } = appearance;
  const conflictColor = severity === 'error' ? colors.error : tones.warning.text;
  return (
    <Text
      {...textProps}
      style={[
        { color: tint.text },
        style,
        styles.title,
        status === 'cancelled' && styles.cancelled,
      ]}
    >
      {severity && <Icon name={CONFLICT_ICONS[severity]} size={14} color={conflictColor} />}
      {statusIcon && <Icon name={statusIcon} size={14} color={tint.text} />}
      {severity || statusIcon ? `\u00A0${title}` : title}
    </Text>
  );
}

const styles = StyleSheet.create({
  title: { ...typography.captionStrong, overflow: CLIPPED_OVERFLOW, textAlign: 'left' },
  cancelled: { textDecorationLine: 'line-through' },
});
