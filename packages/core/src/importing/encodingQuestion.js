import { isomorphicDecode, isomorphicEncode, legacyHookDecode } from '@exodus/bytes/encoding.js';
import { mapInChunks } from '../chunking/index.js';

/** Most common first. */
export const ENCODING_LABELS = {
  'windows-1252': 'Western European',
  macintosh: 'Western European (Mac)',
  'windows-1250': 'Central European',
  'windows-1251': 'Cyrillic',
  'windows-1254': 'Turkish',
  'windows-1257': 'Baltic',
  'windows-1253': 'Greek',
  shift_jis: 'Japanese',
  gb18030: 'Chinese, simplified',
  big5: 'Chinese, traditional',
  'euc-kr': 'Korean',
  'windows-1255': 'Hebrew',
  'windows-1256': 'Arabic',
  'windows-1258': 'Vietnamese',
  'windows-874': 'Thai',
  'iso-8859-15': 'Western European (ISO)',
  'iso-8859-2': 'Central European (ISO)',
  'x-mac-cyrillic': 'Cyrillic (Mac)',
  'koi8-u': 'Cyrillic (KOI8)',
  ibm866: 'Cyrillic (DOS)',
  'euc-jp': 'Japanese (EUC)',
};

const MIN_SAMPLE_WORD_COUNT = 3;
const MAX_PREFIX_LENGTH = 20;
// The later bytes of a multi-byte character can be ASCII digits, letters or symbols from `@` on.
const NON_ASCII_RUN = /[\x80-\xff][0-9@-\xff]*/g;
const UNDECODABLE_CHARACTER = /[\x80-\x9f\ufffd]/;

/** Lists the bytes of the first word in which each non-ASCII byte value occurs. */
async function listSampleWords(parts) {
  const byteString = parts.map((bytes) => isomorphicDecode(bytes)).join('\n');
  const seenBytes = new Set();
  const words = [];
  await mapInChunks(byteString.matchAll(NON_ASCII_RUN), (match) => {
    const [run] = match;
    const previousCount = seenBytes.size;
    for (const byte of run) if (byte >= '\x80') seenBytes.add(byte);
    if (seenBytes.size === previousCount) return;
    const precedingText = byteString.substring(match.index - MAX_PREFIX_LENGTH, match.index);
    const [prefix] = /[a-z]*$/i.exec(precedingText);
    words.push(isomorphicEncode(prefix + run));
  });
  return words;
}

const formatSample = ({ words }, wordIndexes) =>
  wordIndexes.map((index) => words[index]).join(', ');

/** Selects the first words, and each later one that tells two of the `readings` apart. */
function selectWordIndexes(readings, wordCount) {
  const countSamples = (wordIndexes) =>
    new Set(readings.map((reading) => formatSample(reading, wordIndexes))).size;
  const selected = [];
  for (let index = 0; index < wordCount; index += 1) {
    const isDistinctive = countSamples([...selected, index]) > countSamples(selected);
    if (index < MIN_SAMPLE_WORD_COUNT || isDistinctive) selected.push(index);
  }
  return selected;
}

/**
 * Asks which encoding `ambiguousParts` are in. Each option is `{ value, label, sample }`, and there
 * is one for each distinct reading.
 */
export async function createEncodingQuestion(ambiguousParts) {
  const sampleWords = await listSampleWords(ambiguousParts);
  const allReadings = await mapInChunks(Object.keys(ENCODING_LABELS), (encoding) => ({
    encoding,
    words: sampleWords.map((bytes) => legacyHookDecode(bytes, encoding)),
  }));
  const readings = allReadings.filter(({ words }) => !UNDECODABLE_CHARACTER.test(words.join('')));
  const wordIndexes = selectWordIndexes(readings, sampleWords.length);
  const options = readings.map((reading) => ({
    value: reading.encoding,
    label: ENCODING_LABELS[reading.encoding],
    sample: formatSample(reading, wordIndexes),
  }));
  return {
    id: 'encoding',
    heading: 'Text encoding',
    prompt: 'This file does not say how its letters are encoded. Which spelling is right?',
    options: options.filter(
      (option) => option === options.find(({ sample }) => sample === option.sample),
    ),
  };
}
