import moment from 'moment';
import { DAY_MS, LIMITS } from '../../records/index.js';
import { foldText, parseDecimal } from '../../text/index.js';
import { getUtcDayKey } from '../../time/index.js';
import { EXPONENT_NOTATION, normalizeNumberText } from './numberText.js';

const TRAILING_TIME = /[T\s]\d{1,2}:\d\d.*$/;
const NUMERIC_DATE = /^(\d{1,2})[/.-] ?(\d{1,2})[/.-] ?(\d{4}|\d\d)$/;
const NAMED_DATE_FORMATS = ['D MMM', 'D MMMM', 'MMM D', 'MMMM D'].flatMap((format) => [
  `${format} YYYY`,
  `${format} YY`,
]);
const EXCEL_SERIAL = /^[1-7]\d{4}$/;
const EXCEL_EPOCH = Date.UTC(1899, 11, 30);
// A two-digit year further ahead than this is in the previous century.
const MAX_YEARS_AHEAD = 15;

const AMBIGUOUS_NUMBER = /^[-+]?[1-9]\d{0,2}[.,]\d{3}$/;
const NUMBER_UNIT = /[$€£¥%]|\b(usd|eur|gbp|chf)\b/gi;
const TRUE_WORDS = /^(yes|y|true|1|x|✓|✔|ja|oui|si|sim|wahr|vrai|vero)$/;
const FALSE_WORDS = /^(no|n|false|0|nein|non|nao|falsch|faux|falso)$/;

function getDateOrder(text) {
  const [, first, second] = NUMERIC_DATE.exec(text.replace(TRAILING_TIME, '')) ?? [];
  if (first > 12 && second <= 12) return 'dayFirst';
  return second > 12 && first <= 12 ? 'monthFirst' : undefined;
}

function getDecimalMark(text) {
  const match = /([.,])(?:\d{1,2}|\d{4,})$/.exec(text.replace(NUMBER_UNIT, '').trim());
  return match ? { '.': 'decimalPoint', ',': 'decimalComma' }[match[1]] : undefined;
}

/** Returns the format that the unambiguous `values` of a column agree on, or undefined. */
export function inferCustomFormat(fieldDef, values) {
  const getFormat = { date: getDateOrder, number: getDecimalMark }[fieldDef.type];
  if (!getFormat) return undefined;
  const texts = values.filter((value) => typeof value === 'string');
  const formats = new Set(texts.map(getFormat).filter(Boolean));
  return formats.size === 1 ? [...formats][0] : undefined;
}

function parseDateWords(text, formats) {
  const words = text.replace(/(\d)(st|nd|rd|th)\b/i, '$1').split(/[\s/.,-]+/);
  const hasFullYear = /\d{4}/.test(text);
  // moment's strict D and M refuse a leading zero, which a two-digit year must keep.
  const unpadded = words.map((word, index) =>
    !hasFullYear && index === words.length - 1 ? word : word.replace(/^0(?=\d$)/, ''),
  );
  const date = moment.utc(unpadded.join(' '), formats, 'en', true);
  if (!date.isValid()) return { error: 'is not a full date' };
  if (!hasFullYear && date.diff(moment(), 'years') > MAX_YEARS_AHEAD) date.subtract(100, 'years');
  return { value: date.format('YYYY-MM-DD') };
}

function parseDate(fullText, format) {
  const text = fullText.replace(TRAILING_TIME, '');
  if (EXCEL_SERIAL.test(text)) return { value: getUtcDayKey(EXCEL_EPOCH + Number(text) * DAY_MS) };
  if (/^\d{4}/.test(text)) return parseDateWords(text, /\D/.test(text) ? 'YYYY M D' : 'YYYYMMDD');
  const [, first, second, year] = NUMERIC_DATE.exec(text) ?? [];
  if (!year) return parseDateWords(text, NAMED_DATE_FORMATS);

  const isAmbiguous = Number(first) !== Number(second) && first <= 12 && second <= 12;
  const order = getDateOrder(text) ?? format;
  if (isAmbiguous && !order) return { ambiguity: 'dateOrder' };
  return parseDateWords(
    text,
    `${order === 'monthFirst' ? 'M D' : 'D M'} ${'Y'.repeat(year.length)}`,
  );
}

function parseNumber(fullText, format, isNumeric) {
  if (isNumeric || EXPONENT_NOTATION.test(fullText)) {
    return { value: Number(fullText.replace(',', '.')) };
  }
  const digits = fullText.replace(NUMBER_UNIT, '').trim();
  const isKeptInNotes = digits !== fullText;
  const text = normalizeNumberText(digits);
  if (!AMBIGUOUS_NUMBER.test(text)) {
    const value = parseDecimal(text);
    return value === null ? { error: 'is not a number' } : { value, isKeptInNotes };
  }
  if (!format) return { ambiguity: 'decimalMark' };
  const groupSeparator = format === 'decimalComma' ? '.' : ',';
  return { value: Number(text.replace(groupSeparator, '').replace(',', '.')), isKeptInNotes };
}

function parseBoolean(text) {
  if (TRUE_WORDS.test(foldText(text))) return { value: true };
  return FALSE_WORDS.test(foldText(text)) ? { value: false } : { error: 'is not yes or no' };
}

function parseOption(options, text) {
  const value = options.includes(text)
    ? text
    : options.find((option) => foldText(option) === foldText(text));
  return value === undefined ? { error: 'is not one of the options' } : { value };
}

/** Parses a value of a custom field. The result is as for `parseCell`. */
export function parseCustomCell(fieldDef, text, format, isNumeric) {
  if (text.length > LIMITS.customTextLength) return { error: 'is too long' };
  switch (fieldDef.type) {
    case 'number':
      return parseNumber(text, format, isNumeric);
    case 'date':
      return parseDate(text, format);
    case 'bool':
      return parseBoolean(text);
    case 'select':
      return parseOption(fieldDef.options, text);
    default:
      return { value: text };
  }
}
