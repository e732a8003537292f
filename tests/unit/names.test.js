import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ordinaryName } from '../../utils/subjectNames.js';

test('a subject in capitals reads as an ordinary name, with its acronyms and numerals', () => {
  const cases = [
    ['MATEMATICA', 'Matematica'],
    ['LINGUA E LETTERATURA ITALIANA', 'Lingua e letteratura italiana'],
    ["STORIA DELL'ARTE", "Storia dell'arte"],
    ['ATTIVITÀ ALTERNATIVA (IRC)', 'Attività alternativa (IRC)'],
    ['I.R.C.', 'I.R.C.'],
    ['LINGUA STRANIERA II - L2', 'Lingua straniera II - L2'],
    ['ED. CIVICA', 'Ed. civica'],
    ['Storia CLIL', 'Storia CLIL'],
  ];
  for (const [sent, shown] of cases) assert.equal(ordinaryName(sent), shown);
});
