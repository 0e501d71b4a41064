import { View } from 'react-native';
import { AppText } from '../display/AppText';
import { scaleLineCount } from '../theme/fontScale';
import { rowStyles } from './rowStyles';

export function RowText({ title, subtitle, color, numberOfLines, children }) {
  const lineCount = numberOfLines && scaleLineCount(numberOfLines);
  return (
    <View style={rowStyles.fill}>
      <AppText variant="bodyStrong" color={color} numberOfLines={lineCount}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={lineCount}>
          {subtitle}
        </AppText>
      ) : null}
      {children}
    </View>
  );
}
