import { getMonthGridRange } from '@callboard/core/time';
import { StyleSheet, View } from 'react-native';
import { useTimeFormat } from '../../../hooks/useTimeFormat';
import { usePages } from '../dated/pageContext';
import { CLIPPED_OVERFLOW } from '../dated/paintLayer';
import { WEEK_HEIGHT } from './useMonthTheme';

/** Takes the height of the visible month. */
export function MonthFrame({ children }) {
  const { firstWeekday } = useTimeFormat();
  const weekCount = getMonthGridRange(usePages().page, firstWeekday).dayCount / 7;
  return <View style={[{ height: weekCount * WEEK_HEIGHT }, styles.frame]}>{children}</View>;
}

const styles = StyleSheet.create({
  // A hidden six-week month must not extend the scroll area.
  frame: { overflow: CLIPPED_OVERFLOW },
});
