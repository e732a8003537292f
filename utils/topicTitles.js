// Teachers write one topic many ways: "Limits", "Limits: exercises", "Oral tests. Limits".
import { fold } from './folding.js';

/** Words that say what the class did, and nothing of what it was about. */
const ACTIVITY_WORDS = new Set(
  `and at in of on with the e di a alla con sugli degli dei del della
  exercise exercises practice guided problems drills examples questions answers discussion
  review revision recap introduction continued conclusion part explanation reading analysis
  commentary context key ideas summary concept map translation worked textbook textbooks passages
  homework corrected correction work group groups small pairs teams class board warm up
  oral written test tests
  esercizi esercitazione problemi esempi domande discussione ripasso riepilogo introduzione
  continuazione conclusione parte spiegazione lettura analisi compiti correzione lavoro gruppo
  commento contesto riassunto sintesi mappa concettuale traduzione
  gruppi coppie classe lavagna orale orali scritta verifica verifiche interrogazione interrogazioni`.split(
    /\s+/,
  ),
);

const CLAUSE = /.+?(?:[.:;]\s+|\s[-–]\s|\s(?=\()|\n|$)/gs;
const CLAUSE_END = /[\s.,:;!–-]+$/;

function isAboutActivity(clause) {
  const words = fold(clause).match(/\p{L}+/gu) ?? [];
  return words.length > 0 && words.every((word) => ACTIVITY_WORDS.has(word));
}

/** A topic without the clauses at its start and end that only say how the lesson was spent. */
export function titleOf(topic) {
  const clauses = topic.trim().match(CLAUSE) ?? [];
  const isKept = clauses.map((clause) => !isAboutActivity(clause));
  const kept = isKept.includes(true)
    ? clauses.slice(isKept.indexOf(true), isKept.lastIndexOf(true) + 1)
    : clauses;
  return kept.join('').replace(CLAUSE_END, '') || topic;
}
