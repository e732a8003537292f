const APOSTROPHES = /['’‘`´ʼ′]/g;

/** Text without case, accents or apostrophes, so that `Attività` is `ATTIVITA'`. */
export const fold = (text) =>
  text
    .toLowerCase()
    .replace(APOSTROPHES, '')
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ς', 'σ');

export const hasApostrophe = (text) => text.search(APOSTROPHES) >= 0;

export const tidySpaces = (text) => text.trim().replace(/\s+/g, ' ');

/** The same for every spelling of one subject, teacher or topic. */
export const spellingKey = (text) => fold(tidySpaces(text));

/** Higher for the spelling to show: `Matematica` over `matematica` over `MATEMATICA`. */
export const spellingRank = (text) =>
  (text === text.toUpperCase() ? 0 : 2) + (text === text.toLowerCase() ? 0 : 1);

/** One spelling of each text, in first-seen order. */
export function distinctSpellings(texts) {
  const best = new Map();
  for (const text of texts) {
    if (!text) continue;
    const key = spellingKey(text);
    if (!best.has(key) || spellingRank(text) > spellingRank(best.get(key))) best.set(key, text);
  }
  return [...best.values()];
}
