import { strToU8, zipSync } from 'fflate';

const MAIN_NAMESPACE = 'http://schemas.openxmlformats.org/spreadsheetml/2006/main';
const RELATIONSHIP_NAMESPACE =
  'http://schemas.openxmlformats.org/officeDocument/2006/relationships';
const UNIX_EPOCH_SERIAL = 25_569;

const escapeXml = (text) => text.replaceAll('&', '&amp;').replaceAll('<', '&lt;');

function formatCell(value, reference) {
  if (value === null) return '';
  if (typeof value === 'number') return `<c r="${reference}"><v>${value}</v></c>`;
  if (value instanceof Date) {
    return `<c r="${reference}" s="1"><v>${value / 86_400_000 + UNIX_EPOCH_SERIAL}</v></c>`;
  }
  if (value.xml) return value.xml;
  return `<c r="${reference}" t="inlineStr"><is><t>${escapeXml(value)}</t></is></c>`;
}

function formatSheet(rows) {
  const rowElements = rows.map((cells, rowIndex) => {
    const getReference = (columnIndex) => `${String.fromCharCode(65 + columnIndex)}${rowIndex + 1}`;
    const cellElements = cells.map((value, columnIndex) =>
      formatCell(value, getReference(columnIndex)),
    );
    return `<row r="${rowIndex + 1}">${cellElements.join('')}</row>`;
  });
  return `<worksheet xmlns="${MAIN_NAMESPACE}"><sheetData>${rowElements.join('')}</sheetData></worksheet>`;
}

function formatRelationships(relationships) {
  const elements = relationships.map(
    ([type, target], index) =>
      `<Relationship Id="rId${index + 1}" Type="${RELATIONSHIP_NAMESPACE}/${type}" Target="${target}"/>`,
  );
  return `<Relationships xmlns="http://schemas.openxmlformats.org/package/2006/relationships">${elements.join('')}</Relationships>`;
}

/**
 * Returns the bytes of an .xlsx file. Cells are strings, numbers, Dates, null or `{ xml }`, up to
 * column Z. Styles 1 to 3 are a date, a phone number and a percentage. A sheet called Hidden is hidden.
 */
export function createWorkbook(rowsBySheetName, sharedStringsXml = '') {
  const sheets = Object.entries(rowsBySheetName).map(([name, rows], index) => ({
    rows,
    path: `worksheets/sheet${index + 1}.xml`,
    element: `<sheet name="${name}" state="${name === 'Hidden' ? 'hidden' : 'visible'}" sheetId="${index + 1}" r:id="rId${index + 1}"/>`,
  }));
  const parts = {
    '_rels/.rels': formatRelationships([['officeDocument', 'xl/workbook.xml']]),
    'xl/workbook.xml': `<workbook xmlns="${MAIN_NAMESPACE}" xmlns:r="${RELATIONSHIP_NAMESPACE}"><sheets>${sheets.map(({ element }) => element).join('')}</sheets></workbook>`,
    'xl/_rels/workbook.xml.rels': formatRelationships([
      ...sheets.map(({ path }) => ['worksheet', path]),
      ['styles', 'styles.xml'],
      ['sharedStrings', 'sharedStrings.xml'],
    ]),
    'xl/sharedStrings.xml': `<sst xmlns="${MAIN_NAMESPACE}">${sharedStringsXml}</sst>`,
    'xl/styles.xml': `<styleSheet xmlns="${MAIN_NAMESPACE}"><numFmts><numFmt numFmtId="164" formatCode="00000\\ 000000"/></numFmts><cellXfs><xf numFmtId="0"/><xf numFmtId="14"/><xf numFmtId="164"/><xf numFmtId="9"/></cellXfs></styleSheet>`,
    ...Object.fromEntries(sheets.map(({ path, rows }) => [`xl/${path}`, formatSheet(rows)])),
  };
  return zipSync(
    Object.fromEntries(Object.entries(parts).map(([path, xml]) => [path, strToU8(xml)])),
  );
}
