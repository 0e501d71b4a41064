import { EVENT_TYPE_COLORS } from '@callboard/core/records';
import { getTint, useAppTheme } from '@callboard/ui';
import { useRecord } from '../context/agency';

const UNKNOWN_TYPE = { name: 'Other', color: EVENT_TYPE_COLORS.Slate };

/** Returns `{name, tint}`. Events outlive their type, so a purged `typeId` gets a default. */
export function useEventType(typeId) {
  const { name, color } = useRecord('eventTypes', typeId) ?? UNKNOWN_TYPE;
  return { name, tint: getTint(color, useAppTheme()) };
}
