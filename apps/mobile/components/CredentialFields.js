import { MIN_PASSWORD_LENGTH } from '@callboard/core/accounts';
import { FormTextField } from '@callboard/ui';

export function EmailField(fieldProps) {
  return (
    <FormTextField
      name="email"
      label="E-mail"
      inputMode="email"
      autoComplete="email"
      autoCapitalize="none"
      autoCorrect={false}
      {...fieldProps}
    />
  );
}

export function PasswordField({ isNew = false, ...fieldProps }) {
  return (
    <FormTextField
      name="password"
      label="Password"
      secureTextEntry
      hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
      autoComplete={isNew ? 'new-password' : 'current-password'}
      autoCapitalize="none"
      autoCorrect={false}
      enterKeyHint="go"
      {...fieldProps}
    />
  );
}
