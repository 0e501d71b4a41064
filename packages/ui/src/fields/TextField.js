import { useContext, useState } from 'react';
import { StyleSheet } from 'react-native';
import { IconAction } from '../controls/IconAction';
import { AppText } from '../display/AppText';
import { Icon } from '../display/Icon';
import { spacing } from '../theme/scales';
import { BareInput } from './BareInput';
import { FieldFrame, fieldStyles } from './FieldFrame';
import { SubmitContext } from './submitContext';
import { useFieldRef } from './useFieldRef';

export function TextField({
  label,
  error,
  hint,
  icon,
  suffix,
  disabled,
  secureTextEntry = false,
  onFocus,
  onBlur,
  style,
  ref,
  ...inputProps
}) {
  const [isFocused, setIsFocused] = useState(false);
  const [isRevealed, setIsRevealed] = useState(false);
  const inputRef = useFieldRef(ref);
  const submitForm = useContext(SubmitContext);
  return (
    <FieldFrame
      label={label}
      error={error}
      hint={hint}
      isFocused={isFocused}
      disabled={disabled}
      style={style}
    >
      <BareInput
        ref={inputRef}
        aria-label={label}
        aria-invalid={Boolean(error)}
        accessibilityHint={error || hint}
        readOnly={disabled}
        secureTextEntry={secureTextEntry && !isRevealed}
        onSubmitEditing={inputProps.multiline ? undefined : submitForm}
        onFocus={(event) => {
          setIsFocused(true);
          onFocus?.(event);
        }}
        onBlur={(event) => {
          setIsFocused(false);
          onBlur?.(event);
        }}
        style={[fieldStyles.control, inputProps.multiline && styles.multiline]}
        {...inputProps}
      />
      {suffix ? (
        <AppText color="textSecondary" style={styles.adornment}>
          {suffix}
        </AppText>
      ) : null}
      {icon ? <Icon name={icon} color="textSecondary" style={styles.adornment} /> : null}
      {secureTextEntry && (
        <IconAction
          icon={isRevealed ? 'eye-off-outline' : 'eye-outline'}
          label={isRevealed ? 'Hide characters' : 'Show characters'}
          size={20}
          color="textSecondary"
          onPress={() => setIsRevealed(!isRevealed)}
        />
      )}
    </FieldFrame>
  );
}

const styles = StyleSheet.create({
  multiline: {
    minHeight: 96,
    maxHeight: 240,
    // A browser's input then grows with its text, as a phone's does.
    fieldSizing: 'content',
    paddingTop: 14,
    paddingBottom: 14,
    textAlignVertical: 'top',
  },
  adornment: { marginRight: spacing.md },
});
