import { getParticipantInterval } from '@callboard/core/schedule';
import { joinDetails } from '@callboard/core/text';
import { getDayKey } from '@callboard/core/time';
import { getZoneCity, isAbroad } from '@callboard/core/zones';
import {
  AppText,
  createThemedStyles,
  MAX_TITLE_FONT_SCALE,
  Panel,
  scaleLineCount,
  spacing,
  ToggleChip,
  Touchable,
} from '@callboard/ui';
import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useLinks } from '../../hooks/useLinks';
import { useTimeFormat } from '../../hooks/useTimeFormat';

export function NextEventCard({ booking: { event, personId, start, state }, now }) {
  const styles = useStyles();
  const navigation = useNavigation();
  const { openMaps } = useLinks();
  const { formatInterval, formatTimeRange } = useTimeFormat();
  const interval = getParticipantInterval(event, personId);
  const formatTimes = getDayKey(start) === getDayKey(now) ? formatTimeRange : formatInterval;
  const timing = start > now ? `Next, ${moment(start).from(now)}` : 'Now';

  return (
    <Panel style={styles.card}>
      <Touchable
        style={styles.summary}
        onPress={() => navigation.navigate('EventDetail', { eventId: event.id })}
      >
        <AppText variant="captionStrong" color="onPrimary">
          {state === 'option' ? `${timing} · On option` : timing}
        </AppText>
        <AppText
          variant="title"
          maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
          color="onPrimary"
          numberOfLines={scaleLineCount(3)}
        >
          {event.title}
        </AppText>
        <AppText color="onPrimary">{joinDetails([formatTimes(interval), event.location])}</AppText>
        {isAbroad(event) && (
          <AppText color="onPrimary">{`${formatInterval(interval, event.timeZone)} ${getZoneCity(event.timeZone)} time`}</AppText>
        )}
      </Touchable>
      {event.location ? (
        <ToggleChip icon="directions" label="Directions" onPress={() => openMaps(event.location)} />
      ) : null}
    </Panel>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  card: { gap: spacing.xs, backgroundColor: colors.primary },
  summary: { gap: spacing.xs },
}));
