import { fold, hasApostrophe, tidySpaces } from './folding.js';
import { ascending, distinct } from './lists.js';

// Folding drops apostrophes, so a search for one alone gets a word of its own.
const APOSTROPHE = "'";

// Letters with no accent to take off. They are not in `fold`, on which stored subject keys rest.
const PLAIN_LETTERS = {
  ß: 'ss',
  æ: 'ae',
  œ: 'oe',
  ø: 'o',
  ł: 'l',
  đ: 'd',
  ð: 'd',
  þ: 'th',
  ħ: 'h',
  ı: 'i',
};
const SPECIAL_LETTER = new RegExp(`[${Object.keys(PLAIN_LETTERS).join('')}]`, 'g');

const PUNCTUATION = '[!-/:-@[-`{-~¡«·»¿\u2010-\u2027‹›]+';
const OUTER_PUNCTUATION = new RegExp(`^${PUNCTUATION}|${PUNCTUATION}$`, 'g');

const EXCERPT_LENGTH = 160;
const EXCERPT_LEAD = 30;

const foldLetters = (text) => fold(text).replace(SPECIAL_LETTER, (letter) => PLAIN_LETTERS[letter]);

export const searchWords = (query) =>
  distinct(
    query.split(/\s+/).map((word) => foldLetters(word) || (hasApostrophe(word) && APOSTROPHE)),
  );

/** What to look for when the words as typed find nothing. Null if there is nothing else to try. */
export function withoutPunctuation(words) {
  const bare = distinct(words.map((word) => word.replace(OUTER_PUNCTUATION, '')));
  return bare.length && words.some((word) => !bare.includes(word)) ? bare : null;
}

/** What `searchWords` are looked for in, as plain substrings. */
export function searchableText(parts) {
  const text = distinct(parts).join('\n');
  return foldLetters(text) + (hasApostrophe(text) ? `\n${APOSTROPHE}` : '');
}

export function holdsEveryWord(parts, words) {
  const text = searchableText(parts);
  return words.every((word) => text.includes(word));
}

function matchRanges(text, words) {
  const ranges = [];
  const sources = [];
  let folded = '';
  let offset = 0;
  for (const character of text) {
    const source = [offset, (offset += character.length)];
    const piece = /[\w ]/.test(character) ? character.toLowerCase() : foldLetters(character);
    folded += piece;
    for (let unit = 0; unit < piece.length; unit++) sources.push(source);
    if (piece) continue;
    if (hasApostrophe(character)) {
      if (words.includes(APOSTROPHE)) ranges.push(source);
    } else if (sources.length) {
      // A combining accent stays with its letter.
      sources.at(-1)[1] = offset;
    }
  }
  for (const word of words) {
    for (let at = folded.indexOf(word); at >= 0; at = folded.indexOf(word, at + word.length)) {
      ranges.push([sources[at][0], sources[at + word.length - 1][1]]);
    }
  }
  return ranges.sort(ascending(([start]) => start));
}

/** The text as written, cut into parts that do and do not match. */
export function splitByMatches(text, words) {
  const parts = [];
  let done = 0;
  for (const [start, end] of matchRanges(text, words)) {
    if (start > done) parts.push({ text: text.slice(done, start), isMatch: false });
    if (end > done) parts.push({ text: text.slice(Math.max(start, done), end), isMatch: true });
    done = Math.max(done, end);
  }
  if (done < text.length) parts.push({ text: text.slice(done), isMatch: false });
  return parts;
}

/** A few lines of a long text: its start, or the part with the first match. */
export function excerptOf(text, words = []) {
  const line = tidySpaces(text);
  if (line.length <= EXCERPT_LENGTH) return line;
  const [[match] = [0]] = matchRanges(line, words);
  const lead = line.slice(Math.max(0, match - EXCERPT_LEAD), match);
  const from = lead.length === match ? 0 : match - lead.replace(/^\S*\s?/, '').length;
  const rest = [...line.slice(from)];
  const shown = rest.slice(0, EXCERPT_LENGTH).join('');
  return (from ? '…' : '') + (rest.length > EXCERPT_LENGTH ? `${shown.trimEnd()}…` : shown);
}
