import { parseSizeRange } from '@callboard/core/desk';
import { getSizeDefinition, isLengthSize } from '@callboard/core/sizes';
import { TextField } from '@callboard/ui';
import { useState } from 'react';
import { FieldRow } from '../../components/FieldRow';
import { useUnits } from '../../hooks/useUnits';

const BOUND_LABELS = { min: 'from', max: 'to' };

export function SizeRangeFields({ sizeKey, criteria, onChange }) {
  const [units] = useUnits();
  // A half-typed value is usually invalid, so its error waits until the field loses focus.
  const [focusedBound, setFocusedBound] = useState(null);
  const texts = criteria.sizeTexts[sizeKey];
  const { errors } = parseSizeRange(sizeKey, texts, units);
  const isMetric = units === 'metric';

  return (
    <FieldRow>
      {Object.entries(BOUND_LABELS).map(([bound, boundLabel]) => (
        <TextField
          key={bound}
          label={`${getSizeDefinition(sizeKey).label} ${boundLabel}`}
          value={texts?.[bound] ?? ''}
          error={bound === focusedBound ? undefined : errors[bound]}
          suffix={isMetric && isLengthSize(sizeKey) ? 'cm' : undefined}
          inputMode={isMetric || sizeKey !== 'height_cm' ? 'decimal' : 'text'}
          onFocus={() => setFocusedBound(bound)}
          onBlur={() => setFocusedBound(null)}
          onChangeText={(text) =>
            onChange({
              sizeTexts: { ...criteria.sizeTexts, [sizeKey]: { ...texts, [bound]: text } },
            })
          }
        />
      ))}
    </FieldRow>
  );
}
