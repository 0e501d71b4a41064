export const EXPONENT_NOTATION = /^-?\d+([.,]\d+)?e[-+]?\d{1,2}$/i;

/** Rewrites full-width digits and a spreadsheet's exponent notation as plain digits. */
export function normalizeNumberText(text) {
  const narrowText = text.replace(/[\uff01-\uff5e]+/g, (wideText) => wideText.normalize('NFKC'));
  return EXPONENT_NOTATION.test(narrowText)
    ? String(Number(narrowText.replace(',', '.')))
    : narrowText;
}
