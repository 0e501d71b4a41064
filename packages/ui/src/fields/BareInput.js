import { useState } from 'react';
import { TextInput } from 'react-native';
import { typography } from '../theme/scales';
import { createThemedStyles, useAppTheme } from '../theme/themeContext';

/**
 * A themed TextInput that echoes typing from its own state. Inside a Portal, `value` arrives one
 * render late, which would move the caret.
 */
export function BareInput({ value, onChangeText, style, ...inputProps }) {
  const { dark, colors } = useAppTheme();
  const styles = useStyles();
  const [text, setText] = useState(value);
  const [previousValue, setPreviousValue] = useState(value);
  if (value !== previousValue) {
    setPreviousValue(value);
    setText(value);
  }

  return (
    <TextInput
      value={text ?? ''}
      onChangeText={(nextText) => {
        setText(nextText);
        onChangeText(nextText);
      }}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      keyboardAppearance={dark ? 'dark' : 'light'}
      style={[styles.input, inputProps.readOnly && styles.readOnly, style]}
      {...inputProps}
    />
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  // The surrounding frame shows focus.
  input: { ...typography.input, color: colors.text, outlineWidth: 0, outlineStyle: 'solid' },
  readOnly: { color: colors.textSecondary },
}));
