import { AppText, SectionHeading } from '@callboard/ui';

const UNIT_SYMBOLS = { metric: 'cm', imperial: 'in' };
const UNIT_NAMES = { metric: 'centimetres', imperial: 'feet and inches' };

function UnitSymbol({ units, isSelected }) {
  return (
    <AppText
      variant={isSelected ? 'bodyStrong' : 'body'}
      color={isSelected ? 'primary' : 'textSecondary'}
    >
      {UNIT_SYMBOLS[units]}
    </AppText>
  );
}

/** The Sizes heading, with the "cm / in" switch. */
export function SizesHeading({ units, onChangeUnits }) {
  const otherUnits = units === 'metric' ? 'imperial' : 'metric';
  return (
    <SectionHeading
      title="Sizes"
      actionName={`Show sizes in ${UNIT_NAMES[otherUnits]}`}
      actionLabel={
        <AppText color="textSecondary">
          <UnitSymbol units="metric" isSelected={units === 'metric'} />
          {' / '}
          <UnitSymbol units="imperial" isSelected={units === 'imperial'} />
        </AppText>
      }
      onAction={() => onChangeUnits(otherUnits)}
    />
  );
}
