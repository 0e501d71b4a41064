import { getParticipantInterval } from '@callboard/core/schedule';
import { getDayRange } from '@callboard/core/time';
import { Callout, fonts, Touchable } from '@callboard/ui';
import { StyleSheet, Text } from 'react-native';
import { useAccount } from '../../context/agency';
import { usePersonName } from '../../hooks/usePersonName';
import { useTimeFormat } from '../../hooks/useTimeFormat';

/** Names the other booking. Its date is left out when both are on the same single day. */
export function ConflictCallout({ event, conflict: { personId, severity, other }, onOpenEvent }) {
  const name = usePersonName(personId, event.participants[personId]);
  const subject = useAccount().personId === personId ? 'You are' : `${name} is`;
  const { formatInterval, formatTime } = useTimeFormat();

  if (other.bookOut) {
    return (
      <Callout
        tone={severity}
      >{`${subject} unavailable, ${formatInterval(other.bookOut)}`}</Callout>
    );
  }

  const interval = getParticipantInterval(other.event, personId);
  const dayKeys = [event, interval].flatMap((times) => Object.values(getDayRange(times)));
  const isDateImplied = new Set(dayKeys).size === 1 && !interval.allDay;
  const timeText = isDateImplied ? formatTime(interval.start) : formatInterval(interval);

  const prefix = `${subject} also ${other.state === 'option' ? 'on option for' : 'on'} `;
  const { title } = other.event;
  const callout = (
    <Callout tone={severity}>
      {prefix}
      <Text style={[styles.title, onOpenEvent && styles.link]}>{title}</Text>
      {`, ${timeText}`}
    </Callout>
  );
  if (!onOpenEvent) return callout;
  return (
    <Touchable aria-label={`${prefix}${title}, ${timeText}`} onPress={() => onOpenEvent(other.id)}>
      {callout}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  title: { fontFamily: fonts.semibold },
  link: { textDecorationLine: 'underline' },
});
