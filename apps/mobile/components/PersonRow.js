import { PERSON_KIND_LABELS } from '@callboard/core/records';
import { joinDetails } from '@callboard/core/text';
import { ItemRow, useAppTheme } from '@callboard/ui';
import { memo } from 'react';
import { useIsPending } from '../context/agency';
import { useOpenDetailParams } from '../context/openDetail';
import { PersonAvatar } from './PersonAvatar';

/** A list row. `onPress` receives the person's id, so that one callback can serve every row. */
export const PersonRow = memo(function PersonRow({ person, onPress, ...rowProps }) {
  const isPending = useIsPending('people', person.id);
  const { colors } = useAppTheme();
  const isOpen = useOpenDetailParams()?.personId === person.id;
  const details = isPending ? ['Waiting to sync'] : person.tags;
  return (
    <ItemRow
      title={person.fullName}
      subtitle={joinDetails([PERSON_KIND_LABELS[person.kind], ...details])}
      left={<PersonAvatar personId={person.id} size={44} />}
      numberOfLines={1}
      aria-current={isOpen || undefined}
      style={isOpen && { backgroundColor: colors.primaryContainer }}
      onPress={() => onPress(person.id)}
      {...rowProps}
    />
  );
});
