import { getOrInsert } from '@callboard/core/collections';
import { EVENT_TYPE_COLORS } from '@callboard/core/records';
import { radii } from '@callboard/ui';
import { useCallback } from 'react';
import { StyleSheet } from 'react-native';
import { useEventTypeLookup } from '../../../hooks/useEventType';
import { NO_PAINT_LAYER } from '../dated/paintLayer';

const MARK_SIZE = 7;
const DOT = { width: MARK_SIZE, height: MARK_SIZE, borderRadius: radii.full };

function createMarkStyles(color) {
  const filled = { ...NO_PAINT_LAYER, backgroundColor: color };
  return StyleSheet.create({
    confirmed: { ...filled, ...DOT },
    draft: { ...NO_PAINT_LAYER, ...DOT, borderWidth: 1.5, borderColor: color },
    done: { ...filled, width: MARK_SIZE - 1, height: MARK_SIZE - 1 },
    cancelled: { ...filled, width: MARK_SIZE, height: 2 },
  });
}

// A month has well over a hundred marks, and one registered style renders faster than an inline one.
const stylesByColor = new Map(
  Object.values(EVENT_TYPE_COLORS).map((color) => [color, createMarkStyles(color)]),
);

/** Returns `getMarkStyle({typeId, status})`. The colour gives the type, and the shape the status. */
export function useMarkStyles() {
  const getEventType = useEventTypeLookup();
  return useCallback(
    ({ typeId, status }) => {
      const color = getEventType(typeId).tint.solid;
      return getOrInsert(stylesByColor, color, () => createMarkStyles(color))[status];
    },
    [getEventType],
  );
}
