const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const GROUPED_DECIMAL = /^([+-]?[1-9]\d{0,2}([ ',.])\d{3}(?:\2\d{3})*)(?:(?!\2)[.,](\d+))?$/;
const SINGLE_POINT = /^[^ ',.]+\.\d+$/;

/**
 * Reads a number with a decimal point or comma and optional thousands separators, or returns null.
 * The two ambiguous forms are read as in English: '1,500' is 1500 and '1.500' is 1.5.
 */
export function parseDecimal(text) {
  const normalized = text.trim().replace(/\s/g, ' ').replace(/’/g, "'").replace('−', '-');
  const grouped = !SINGLE_POINT.test(normalized) && normalized.match(GROUPED_DECIMAL);
  if (!grouped && !DECIMAL.test(normalized)) return null;
  const value = grouped
    ? Number(`${grouped[1].replaceAll(grouped[2], '')}.${grouped[3] ?? 0}`)
    : Number(normalized.replace(',', '.'));
  return Number.isFinite(value) ? value : null;
}

/** `formatCount(3, 'event')` gives '3 events', and `formatCount(1, 'person', 'people')` '1 person'. */
export function formatCount(count, noun, pluralNoun = `${noun}s`) {
  const digits = count < 1000 ? count : count.toLocaleString('en');
  return `${digits} ${count === 1 ? noun : pluralNoun}`;
}
