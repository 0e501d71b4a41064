import { isomorphicDecode, isomorphicEncode } from '@exodus/bytes/encoding.js';
import ICAL from 'ical.js';
import quotedPrintable from 'quoted-printable';
import { VCARD_DESIGN } from '../../exporting/index.js';
import { cleanText } from '../text.js';

const LINE_HEAD = /^(?:[^":]|"[^"]*")*:/;
const QUOTED_PRINTABLE_LINE = /^[^:]*QUOTED-PRINTABLE/i;
const PROPERTY_START = /^[\w.-]+[;:]/;
const BINARY_PROPERTY = /^(?:[\w-]+\.)?(photo|logo|sound|key|x-ms-cardpicture)[;:]/i;
// vCard 2.1 writes TEL;CELL;PREF, and iOS repeats TYPE. ical.js reads neither.
const TYPE_PARAMETER = /;(?:type=("[^"]*"|[^;:]*)|([^;:="]*)(?=[;:]))|"[^"]*"/gi;

/** Joins folded lines, and the soft line breaks of quoted-printable values. */
function unfoldLines(cardText) {
  const lines = [];
  let hasSoftBreak = false;
  let isQuotedPrintable = false;
  for (const line of cardText.split('\n').slice(1, -1)) {
    if (hasSoftBreak) lines.push(lines.pop().slice(0, -1) + line);
    else if (/^[ \t]/.test(line) && lines.length > 0) lines.push(lines.pop() + line.slice(1));
    else if (PROPERTY_START.test(line)) {
      lines.push(line);
      isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(line);
    }
    // Some writers leave the line breaks of a note unescaped.
    else if (line && lines.length > 0) lines.push(`${lines.pop()}\n${line}`);
    hasSoftBreak = isQuotedPrintable && line.endsWith('=');
  }
  return lines;
}

function parseQuotedPrintable(text) {
  const byteString = isomorphicDecode(new TextEncoder().encode(text));
  return isomorphicEncode(quotedPrintable.decode(byteString));
}

function parseProperty(line, decodeText) {
  const binaryName = BINARY_PROPERTY.exec(line)?.[1];
  if (binaryName) return { name: binaryName.toLowerCase(), parameters: {}, types: [], parts: [] };

  const [head] = LINE_HEAD.exec(line);
  const types = [];
  const plainHead = head.replace(TYPE_PARAMETER, (match, typeList, bareType) => {
    if (match.startsWith('"')) return match;
    types.push(...(typeList ?? bareType).toLowerCase().replaceAll('"', '').split(','));
    return '';
  });
  // ical.js misses a separator after an escaped backslash, so NUL stands in for those meanwhile.
  const body = line.slice(head.length).replaceAll('\0', '').replaceAll('\\\\', '\0');
  const [name, parameters, , ...values] = ICAL.parse.property(plainHead + body, VCARD_DESIGN);
  const isQuotedPrintable = QUOTED_PRINTABLE_LINE.test(head);
  const parts = values.flat().map((value) => {
    const part = value.replaceAll('\0', '\\');
    return cleanText(
      isQuotedPrintable ? decodeText(parseQuotedPrintable(part), parameters.charset) : part,
    );
  });
  return { name, parameters, types, parts };
}

/** Lists `{ name, parameters, types, parts }` for a card of any version. Throws if it is malformed. */
export function parseCardProperties(cardText, decodeText) {
  return unfoldLines(cardText).map((line) => parseProperty(line, decodeText));
}
