export const HIGHEST_MARK = 10;
export const PASS_MARK = 6;
const NEAR_PASS_MARK = 5;
const HIGHEST_WEIGHT = 1_000_000;
const SUFFIXES = { '+': 0.25, '-': -0.25, '¼': 0.25, '½': 0.5, '¾': 0.75 };

export const isFailing = (value) => value !== null && value < PASS_MARK;

/** How a mark or an average stands, as an accent's name. Give an average as it is shown, rounded. */
export function levelOf(value) {
  if (value === null) return 'neutral';
  if (value < NEAR_PASS_MARK) return 'bad';
  return isFailing(value) ? 'warning' : 'good';
}

const plainSigns = (text) => text.trim().replace(/[\u2010-\u2015\u2212\ufe58\ufe63\uff0d]/g, '-');

const readDecimal = (text) =>
  /^-?(\d+([.,]\d+)?|[.,]\d+)$/.test(text) ? Number(text.replace(',', '.')) : null;

function readPair(first, separator, second) {
  const areNeighbours = Number.isInteger(first) && Math.abs(first - second) === 1;
  const isOutOfTen = separator === '/' && second === HIGHEST_MARK;
  // "9/10" is 9 or 9.5, and "15/20" is on another scale: neither is guessed.
  if (areNeighbours === isOutOfTen) return null;
  return isOutOfTen ? first : (first + second) / 2;
}

function readMarkText(valueText) {
  const text = plainSigns(valueText).replace(/\s1\s*\/\s*2$/, '½');
  const suffixed = /^(\d+)\s*([-+¼½¾])$/.exec(text);
  if (suffixed) return Number(suffixed[1]) + SUFFIXES[suffixed[2]];
  const pair = /^(\d+(?:[.,]\d+)?)\s*([-/])\s*(\d+)$/.exec(text);
  return pair ? readPair(readDecimal(pair[1]), pair[2], Number(pair[3])) : readDecimal(text);
}

/**
 * The number a mark counts with, or null. The register's own number stands in for a text that
 * cannot be read, but never 0 or -1, which registers send for a judgement without a number.
 */
export function markValue(valueText, valueNumeric) {
  const written = readMarkText(valueText);
  if (written !== null) return written >= 0 && written <= HIGHEST_MARK ? Math.abs(written) : null;
  const sent = readDecimal(plainSigns(`${valueNumeric}`));
  return sent > 0 && sent <= HIGHEST_MARK ? sent : null;
}

/** Whether a mark's text spells out the number that it counts with, as "7,5" and "7½" do. */
export const isPlainNumber = (valueText) =>
  /^\d+([.,]\d+|\s*[¼½¾])?$/.test(valueText.trim()) && markValue(valueText) !== null;

/** 1 when missing, and null when unreadable. A negative weight is kept, to say why it is left out. */
export function markWeight(weight) {
  const text = plainSigns(`${weight ?? ''}`);
  if (text === '') return 1;
  const number = readDecimal(text.replace(/%$/, '').trimEnd());
  if (number === null || Math.abs(number) > HIGHEST_WEIGHT) return null;
  return text.endsWith('%') ? Number((number / 100).toFixed(9)) : number;
}

/** A number in quarter steps, as a teacher writes it: 8½. */
export function quarterText(value) {
  const fraction = ['', '¼', '½', '¾'][(value % 1) * 4];
  return `${Math.floor(value) || (fraction ? '' : 0)}${fraction}`;
}

/** Whether a mark is written briefly enough for a square, as `7.25` and `NC` are and `good` is not. */
export const isShortMark = (valueText) => /^(.{0,2}|\P{L}{3,4})$/u.test(valueText.trim());
