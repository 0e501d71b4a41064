import { AppText } from '../display/AppText';

/** The error under a field, or its hint while there is no error. */
export function FieldMessage({ error, hint, style }) {
  if (!error && !hint) return null;
  return (
    <AppText
      role={error ? 'alert' : undefined}
      aria-live={error ? 'polite' : undefined}
      variant="caption"
      color={error ? 'error' : 'textSecondary'}
      style={style}
    >
      {error || hint}
    </AppText>
  );
}
