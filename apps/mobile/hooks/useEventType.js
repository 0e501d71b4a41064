import { EVENT_TYPE_COLORS } from '@callboard/core/records';
import { getTint, useAppTheme } from '@callboard/ui';
import { useMemo } from 'react';
import { useDeletedRecords, useRecord, useRecords } from '../context/agency';

const UNKNOWN_TYPE = { name: 'Other', color: EVENT_TYPE_COLORS.Slate };

/** Events outlive their type, so a purged `type` gets a default. */
function describeType(type, theme) {
  const { name, color } = type ?? UNKNOWN_TYPE;
  return { name, tint: getTint(color, theme) };
}

/** Returns `{name, tint}`. */
export function useEventType(typeId) {
  return describeType(useRecord('eventTypes', typeId), useAppTheme());
}

/** Returns `(typeId) => {name, tint}`, for a component that shows many types. */
export function useEventTypeLookup() {
  const theme = useAppTheme();
  const types = useRecords('eventTypes');
  const deletedTypes = useDeletedRecords('eventTypes');
  return useMemo(() => {
    const typesById = new Map([...types, ...deletedTypes].map((type) => [type.id, type]));
    return (typeId) => describeType(typesById.get(typeId), theme);
  }, [types, deletedTypes, theme]);
}
