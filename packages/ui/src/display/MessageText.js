import { Children } from 'react';
import { AppText } from './AppText';

const RIGHT_TO_LEFT_CHARACTER = /[\u0590-\u08FF]/;
const LEFT_TO_RIGHT_MARK = '\u200E';

/**
 * An English sentence that may start with a name. The first letter sets a paragraph's direction, so
 * a Hebrew or Arabic name would otherwise move to the end of the line.
 */
export function MessageText({ children, ...textProps }) {
  const [leadingText] = Children.toArray(children);
  return (
    <AppText {...textProps}>
      {RIGHT_TO_LEFT_CHARACTER.test(leadingText) && LEFT_TO_RIGHT_MARK}
      {children}
    </AppText>
  );
}
