import { format, isDateFormat, isPercentFormat } from 'numfmt';
import { scanXml } from './scanXml.js';

const EXCEL_PRECISION = 15;
const DAYS_FROM_1900_TO_1904 = 1462;
/** The ranges of built-in format ids that show dates and times, East Asian ones included. */
const DATE_FORMAT_RANGES = [
  [14, 22],
  [27, 36],
  [45, 47],
  [50, 58],
];
const PERCENT_FORMAT_IDS = [9, 10];
const PHONE_PREFIX = /^(0 ?\d|[+(])/;

const roundNumber = (value) => Number(value.toPrecision(EXCEL_PRECISION));

function formatDate(serial, isBased1904) {
  if (serial < 1) return format('hh:mm', serial);
  const text = format('yyyy-mm-dd hh:mm', serial + (isBased1904 ? DAYS_FROM_1900_TO_1904 : 0));
  return text.replace(' 00:00', '');
}

function createConverter(formatId, pattern = 'General', isBased1904) {
  const isBuiltInDate = DATE_FORMAT_RANGES.some(
    ([first, last]) => formatId >= first && formatId <= last,
  );
  if (pattern === 'General' ? isBuiltInDate : isDateFormat(pattern)) {
    return (value) => formatDate(value, isBased1904);
  }
  if (PERCENT_FORMAT_IDS.includes(formatId) || isPercentFormat(pattern)) {
    return (value) => `${roundNumber(value * 100)}%`;
  }
  if (pattern === 'General') return roundNumber;
  // A format such as 00000000000 is how a numeric cell keeps a phone number's zero or plus sign.
  return (value) => {
    const isWholeNumber = Number.isInteger(value) && value > 0;
    const text = isWholeNumber ? format(pattern, value, { throws: false }).trim() : '';
    return PHONE_PREFIX.test(text) ? text : roundNumber(value);
  };
}

/**
 * Resolves to `convertNumber(value, styleIndex)` for a workbook's styles. It returns text where the
 * format gives the number its meaning, and otherwise the number, without the format's rounding.
 */
export async function readNumberFormats(stylesBytes, isBased1904) {
  const patternsById = new Map();
  const converters = [];
  let isInCellFormats = false;
  function onOpen(name, getAttribute) {
    if (name === 'cellXfs') isInCellFormats = true;
    const formatId = Number(getAttribute('numFmtId'));
    if (name === 'numFmt') patternsById.set(formatId, getAttribute('formatCode'));
    if (name === 'xf' && isInCellFormats) {
      converters.push(createConverter(formatId, patternsById.get(formatId), isBased1904));
    }
  }
  if (stylesBytes) await scanXml(stylesBytes, { onOpen });
  return (value, styleIndex) => (converters[styleIndex] ?? roundNumber)(value);
}
