// Registers have no kind for a test, so one is recognised by how teachers announce it.
import { fold } from './folding.js';

const anyOf = (...patterns) => `(?:${patterns.join('|')})`;
const phrase = (pattern, flags) => new RegExp(`\\b${pattern}\\b`, flags);

const TEST = anyOf(
  'tests?',
  'exam(?:ination)?s?',
  'quiz(?:zes)?',
  'verific(?:a|he)',
  'interrogazion[ei]',
  'esam[ei]',
  'compit[oi] in classe',
  'prov[ae] (?:scritt[ae]|oral[ei]|pratic(?:a|he))',
);
const A_TEST = phrase(TEST);

// A word that joins two tasks, or says what one is for, ends a phrase: "correct 4 for the test".
const FEW_WORDS = '(?:(?!(?:for|per|and|e|then|poi) )\\w+ ){0,3}';

const NO_ANNOUNCEMENT = phrase(
  anyOf(
    // A test that is over.
    `${anyOf(
      'corre(?:ct|ctions?|zion[ei]|ggere|ggi)',
      'go over|redo|sign|signed|return|hand back|results?|mistakes|errors',
      'rifare|firma(?:re)?|consegna(?:re)?|riconsegna|restituzione|riportare|errori|risultati',
    )} ${FEW_WORDS}${TEST}`,
    `(?:last|previous|yesterday s|ultim[ao]|scors[ao]) (?:\\w+ )?${TEST}`,
    `${TEST} (?:corrections?|results?|signed|firmat[ae]|corrett[ae]|scors[ao]|precedente)`,
    // One that is off, or on a later day than this work.
    `(?:no|niente|nessuna?|non ci sara(?: la| il| l)?) ${TEST}`,
    `${TEST} ${FEW_WORDS}(?:e )?(?:cancell?ed|postponed|annullat[aeio]|rinviat[aeio]|rimandat[aeio])`,
    `(?:in preparation for|in preparazione|in vista) ${FEW_WORDS}${TEST}`,
    // Exercises, and the words' other meanings.
    `(?:practice|self|sample|(?:domande|esercizi|schede|scheda) di|prendere in) ${TEST}`,
    `${TEST} (?:tubes?|your\\w*|whether|if|practice|di autovalutazione|del (?:testo|brano))`,
    'verifica (?:che|se|(?:il|l|la|i|le) (?:risultat|soluzion|rispost|calcol|identit|uguaglianz)\\w*)',
  ),
  'g',
);

const LOOKS_AHEAD = phrase(
  anyOf(
    'next|tomorrow|will|(?:mon|tues|wednes|thurs|fri|satur)day',
    'prossim[aeio]|domani|sara|(?:lune|marte|mercole|giove|vener)di|sabato',
    `(?:for|per) ${FEW_WORDS}${TEST}`,
  ),
);

/** Plain words with one space between them, and a full stop wherever a clause ends. */
const wordsOf = (text) =>
  fold(text.replace(/(?:https?:\/\/|www\.)\S+/gi, ' ').replace(/['’‘`´ʼ]/g, ' '))
    .replace(/[.,;:!?\n]+/g, '.')
    .replace(/[^\p{L}\d.]+/gu, ' ')
    .trim();

/** Whether a text speaks of sitting a test, in English or Italian. */
export const mentionsTest = (text) => A_TEST.test(wordsOf(text).replace(NO_ANNOUNCEMENT, '.'));

/** An entry with no due day may tell what was done in class, so it must also look ahead. */
export const announcesTest = ({ text, dueOn }) =>
  mentionsTest(text) && (Boolean(dueOn) || LOOKS_AHEAD.test(wordsOf(text)));

const SHORTEST_STEM = 3;
const IN_MANY_NAMES = new Set(
  'and the dell della delle del lingua language letteratura literature cultura civilta straniera educazione education studies'.split(
    ' ',
  ),
);

/** Without their endings, so that `italiano` is `italiana` and `math` is `maths`. */
const stemsOf = (text) =>
  wordsOf(text)
    .split(/[ .]/)
    .filter((word) => !IN_MANY_NAMES.has(word))
    .map((word) => word.replace(/[aeios]$/, ''))
    .filter((stem) => stem.length >= SHORTEST_STEM);

/** The one of `subjects` that a text names, or null if it names none or several. */
export function subjectNamedIn(text, subjects) {
  const written = new Set(stemsOf(text));
  const named = subjects
    .map((subject) => {
      const stems = stemsOf(subject.subject);
      const found = stems.filter((stem) => written.has(stem));
      return { subject, found, isWhole: found.length === stems.length };
    })
    .filter(({ found }) => found.length > 0);
  // "Storia dell'arte" is not also "Storia", and "Storia" is not half of "Storia dell'arte".
  const outdoes = (one, other) =>
    other.found.every((stem) => one.found.includes(stem)) &&
    (one.found.length > other.found.length || (one.isWhole && !other.isWhole));
  const best = named.filter((each) => !named.some((other) => outdoes(other, each)));
  return best.length === 1 ? best[0].subject : null;
}
