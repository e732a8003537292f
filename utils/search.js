import { fold, hasApostrophe } from './folding.js';
import { ascending, distinct } from './lists.js';

// Folding drops apostrophes, so a search for one alone gets a word of its own.
const APOSTROPHE = "'";

export const searchWords = (query) =>
  distinct(query.split(/\s+/).map((word) => fold(word) || (hasApostrophe(word) && APOSTROPHE)));

/** What `searchWords` are looked for in, as plain substrings. */
export function searchableText(parts) {
  const text = distinct(parts).join('\n');
  return fold(text) + (hasApostrophe(text) ? `\n${APOSTROPHE}` : '');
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
    const piece = /[\w ]/.test(character) ? character.toLowerCase() : fold(character);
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
