import { formatCustomValue } from '../../customFields/index.js';
import { quoteText } from '../text.js';
import { parseCell } from './parseCell.js';

const QUESTIONS = {
  lengthUnit: {
    prompt: 'in centimetres or inches',
    labels: { metric: 'Centimetres', imperial: 'Inches' },
  },
  feetNotation: {
    prompt: 'feet and inches, or decimal feet',
    labels: { feetAndInches: 'Feet and inches', decimalFeet: 'Decimal feet' },
  },
  shoeScale: {
    prompt: 'a UK or a US size',
    labels: {
      ukWomen: 'UK women',
      ukMen: 'UK men',
      usWomen: 'US women',
      usMen: 'US men',
      unconverted: 'Mixed: keep in notes',
    },
  },
  dateOrder: {
    prompt: 'day first or month first',
    labels: { dayFirst: 'Day first', monthFirst: 'Month first' },
  },
  decimalMark: {
    prompt: 'written with a decimal point or a decimal comma',
    labels: { decimalPoint: 'Point', decimalComma: 'Comma' },
  },
};

/** Returns `{ heading, prompt, options }` for the first ambiguous `cell` of `column`. */
export function createQuestion(ambiguity, column, cell) {
  const { prompt, labels } = QUESTIONS[ambiguity];
  const options = Object.entries(labels).map(([value, label]) => {
    const reading = column.fieldDef && parseCell(column, cell, value).value;
    return {
      value,
      label: reading ? `${label}: ${formatCustomValue(column.fieldDef, reading)}` : label,
    };
  });
  return { heading: column.heading, prompt: `Is ${quoteText(String(cell))} ${prompt}?`, options };
}

export function isAnswer(ambiguity, value) {
  return Object.hasOwn(QUESTIONS[ambiguity].labels, value);
}
