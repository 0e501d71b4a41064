import { useState } from 'react';
import { View } from 'react-native';
import { IconAction } from '../controls/IconAction';
import { Icon } from '../display/Icon';
import { radii, spacing, TOUCH_TARGET } from '../theme/scales';
import { createThemedStyles } from '../theme/themeContext';
import { BareInput } from './BareInput';

export function SearchField({ label = 'Search', value, onChangeText, style, ...inputProps }) {
  const styles = useStyles();
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View style={[styles.field, isFocused && styles.focused, style]}>
      <Icon name="magnify" color="textSecondary" />
      <BareInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        value={value}
        onChangeText={onChangeText}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        style={styles.input}
        {...inputProps}
      />
      {value ? (
        <IconAction icon="close" size={18} label="Clear search" onPress={() => onChangeText('')} />
      ) : null}
    </View>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  field: {
    flexDirection: 'row',
    alignItems: 'center',
    paddingLeft: spacing.md,
    borderWidth: 1,
    borderRadius: radii.full,
    borderColor: colors.surfaceVariant,
    backgroundColor: colors.surfaceVariant,
  },
  focused: { borderColor: colors.primary },
  input: { flex: 1, minWidth: 0, minHeight: TOUCH_TARGET, paddingHorizontal: spacing.sm },
}));
