import { getZoneCity, isAbroad } from '@callboard/core/zones';
import {
  AppText,
  Icon,
  MAX_TITLE_FONT_SCALE,
  Panel,
  spacing,
  Tag,
  TOUCH_TARGET,
  Touchable,
} from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { EventStatusTag } from '../../../components/EventStatusTag';
import { BookingTag } from '../../../components/participants/BookingTag';
import { useCallTimeText } from '../../../components/participants/useCallTimeText';
import { PendingTag } from '../../../components/PendingTag';
import { useAccount, useIsPending, useRecord } from '../../../context/agency';
import { useLinks } from '../../../hooks/useLinks';
import { useTimeFormat } from '../../../hooks/useTimeFormat';

function SummaryLine({ icon, ...textProps }) {
  return (
    <View style={styles.line}>
      <Icon name={icon} size={18} color="textSecondary" />
      <AppText style={styles.lineText} {...textProps} />
    </View>
  );
}

export function EventSummary({ event }) {
  const { formatInterval } = useTimeFormat();
  const { openMaps } = useLinks();
  const eventType = useRecord('eventTypes', event.typeId);
  const isPending = useIsPending('events', event.id);
  const { personId } = useAccount();
  const ownCallTimeText = useCallTimeText(event, personId);
  // To a talent on option, the event's "Confirmed" would read as their own booking.
  const isOwnOption = event.participants[personId]?.booking === 'option';
  const { title, status, location, timeZone } = event;

  return (
    <Panel style={styles.card}>
      <View style={styles.tags}>
        {eventType && <Tag label={eventType.name} color={eventType.color} />}
        {isOwnOption && <BookingTag event={event} personId={personId} />}
        {!(isOwnOption && status === 'confirmed') && <EventStatusTag status={status} />}
        {isPending && <PendingTag />}
      </View>
      <AppText
        selectable
        role="heading"
        aria-level={2}
        variant="title"
        maxFontSizeMultiplier={MAX_TITLE_FONT_SCALE}
        style={status === 'cancelled' && styles.cancelledTitle}
      >
        {title}
      </AppText>
      <SummaryLine icon="clock-outline">{formatInterval(event)}</SummaryLine>
      {isAbroad(event) && (
        <SummaryLine icon="earth">{`${formatInterval(event, timeZone)} in ${getZoneCity(timeZone)}`}</SummaryLine>
      )}
      {ownCallTimeText && (
        <SummaryLine icon="account-clock-outline" variant="bodyStrong">
          {ownCallTimeText}
        </SummaryLine>
      )}
      {location !== '' && (
        <Touchable
          role="link"
          aria-label={`${location}, open in maps`}
          onPress={() => openMaps(location)}
          style={styles.location}
        >
          <SummaryLine icon="map-marker-outline" color="primary">
            {location}
          </SummaryLine>
        </Touchable>
      )}
    </Panel>
  );
}

const styles = StyleSheet.create({
  card: { gap: spacing.sm },
  tags: { flexDirection: 'row', flexWrap: 'wrap', gap: spacing.sm },
  cancelledTitle: { textDecorationLine: 'line-through' },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  lineText: { flex: 1 },
  // The touch target extends beyond the line without adding to the card's height.
  location: {
    minHeight: TOUCH_TARGET,
    justifyContent: 'center',
    marginVertical: -spacing.md,
    paddingVertical: spacing.md,
  },
});
