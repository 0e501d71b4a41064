import { MessageText } from '../display/MessageText';

/** The error under a field, or its hint while there is no error. */
export function FieldMessage({ error, hint, style }) {
  if (!error && !hint) return null;
  return (
    <MessageText
      role={error ? 'alert' : undefined}
      accessibilityLiveRegion={error ? 'polite' : undefined}
      variant="caption"
      color={error ? 'error' : 'textSecondary'}
      style={style}
    >
      {error || hint}
    </MessageText>
  );
}
