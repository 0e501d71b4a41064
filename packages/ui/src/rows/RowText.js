import { View } from 'react-native';
import { AppText } from '../display/AppText';
import { rowStyles } from './rowStyles';

export function RowText({ title, subtitle, color, numberOfLines }) {
  return (
    <View style={rowStyles.fill}>
      <AppText variant="bodyStrong" color={color} numberOfLines={numberOfLines}>
        {title}
      </AppText>
      {subtitle ? (
        <AppText variant="caption" color="textSecondary" numberOfLines={numberOfLines}>
          {subtitle}
        </AppText>
      ) : null}
    </View>
  );
}
