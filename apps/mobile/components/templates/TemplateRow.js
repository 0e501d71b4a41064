import { formatDuration } from '@callboard/core/events';
import { joinDetails } from '@callboard/core/text';
import { Icon, ItemRow, radii, spacing } from '@callboard/ui';
import { StyleSheet, View } from 'react-native';
import { useIsPending } from '../../context/agency';
import { useEventType } from '../../hooks/useEventType';
import { PendingTag } from '../PendingTag';

/** `rowProps` are passed to ItemRow. */
export function TemplateRow({ template, ...rowProps }) {
  const { name: typeName, tint } = useEventType(template.typeId);
  const isPending = useIsPending('templates', template.id);
  const details = [typeName, formatDuration(template.defaultDurationMin), template.location];
  return (
    <ItemRow
      title={template.name}
      subtitle={joinDetails(details)}
      numberOfLines={2}
      left={
        <View style={[styles.badge, { backgroundColor: tint.background }]}>
          <Icon name="calendar-plus" size={22} color={tint.text} />
        </View>
      }
      right={isPending && <PendingTag />}
      {...rowProps}
    />
  );
}

const styles = StyleSheet.create({ badge: { padding: spacing.md, borderRadius: radii.md } });
