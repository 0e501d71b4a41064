import { getCardTimes, getEventOverview, getParticipantInterval } from '@callboard/core/schedule';
import { joinDetails } from '@callboard/core/text';
import { getZoneCity, isAbroad } from '@callboard/core/zones';
import { AppText, isLargeText, Panel, radii, scaleLineCount, spacing } from '@callboard/ui';
import { PixelRatio, StyleSheet, View } from 'react-native';
import { useRecord } from '../../context/agency';
import { useScheduleQuery } from '../../context/schedule';
import { useEventType } from '../../hooks/useEventType';
import { useTimeFormat } from '../../hooks/useTimeFormat';
import { EventTags } from './EventTags';
import { ParticipantAvatars } from './ParticipantAvatars';

const TIME_COLUMN_WIDTHS = { hours24: 54, hours12: 70 };

/** EventCard without navigation, which is unavailable inside a dialog. */
export function EventCardView({ eventId, personId, ...contentProps }) {
  const event = useRecord('events', eventId);
  if (!event || event.deleted) return null;
  const readerId = event.shared ? event.personId : null;
  return <CardContent event={event} personId={personId ?? readerId} {...contentProps} />;
}

function CardContent({ event, dayKey, personId, isOpen, onPress }) {
  const timeFormat = useTimeFormat();
  const type = useEventType(event.typeId);
  const overview = useScheduleQuery(
    (index) => getEventOverview(index, event, personId),
    [event, personId],
  );
  const interval = getParticipantInterval(event, personId);
  const [mainTime, ...otherTimes] = getCardTimes(interval, dayKey, timeFormat);
  const columnWidth = TIME_COLUMN_WIDTHS[timeFormat.uses24HourClock ? 'hours24' : 'hours12'];
  const isStacked = isLargeText();

  return (
    <Panel
      padded={false}
      onPress={onPress}
      aria-current={isOpen || undefined}
      style={[
        styles.card,
        isStacked && styles.stackedCard,
        isOpen && { boxShadow: `0 0 0 2px ${type.tint.solid}` },
      ]}
    >
      <View
        style={isStacked ? styles.timeRow : { minWidth: columnWidth * PixelRatio.getFontScale() }}
      >
        <AppText variant="label">{mainTime}</AppText>
        <AppText variant="caption" color="textSecondary">
          {otherTimes.join(isStacked ? ' · ' : '\n')}
        </AppText>
      </View>
      <View style={[styles.typeBar, { backgroundColor: type.tint.solid }]} />
      <View style={styles.body}>
        <AppText
          variant="subheading"
          numberOfLines={scaleLineCount(2)}
          style={event.status === 'cancelled' && styles.cancelledTitle}
        >
          {event.title}
        </AppText>
        <DetailLine parts={[type.name, event.location]} />
        {overview.hasSlot && <DetailLine parts={['Individual call time']} />}
        {isAbroad(event) && (
          <DetailLine
            parts={[
              `${timeFormat.formatTimeRange(interval, event.timeZone)} in ${getZoneCity(event.timeZone)}`,
            ]}
          />
        )}
        <View style={styles.footer}>
          <ParticipantAvatars event={event} personIds={overview.participantIds} />
          <EventTags event={event} overview={overview} />
        </View>
      </View>
    </Panel>
  );
}

function DetailLine({ parts }) {
  return (
    <AppText variant="caption" color="textSecondary" numberOfLines={scaleLineCount(1)}>
      {joinDetails(parts)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  card: { flexDirection: 'row', paddingHorizontal: spacing.lg, paddingVertical: 14 },
  stackedCard: { flexWrap: 'wrap' },
  timeRow: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'baseline',
    columnGap: spacing.md,
    width: '100%',
  },
  typeBar: { width: 4, marginLeft: spacing.sm, marginRight: spacing.md, borderRadius: radii.full },
  body: { flex: 1 },
  cancelledTitle: { textDecorationLine: 'line-through' },
  footer: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    gap: spacing.xs,
    marginTop: 6,
  },
});
