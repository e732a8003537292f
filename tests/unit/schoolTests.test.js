import assert from 'node:assert/strict';
import { test } from 'node:test';
import { announcesTest, subjectNamedIn } from '../../utils/schoolTests.js';

const dueOn = '2026-11-20';

test('a test is recognised in English and Italian, however it is typed', () => {
  for (const text of [
    'Test',
    'Written TEST on chapters 3–4',
    'Oral tests: the French Revolution',
    'Mock exam (paper 1)',
    'Vocabulary quiz',
    'Revise for the test',
    'Correct exercise 4 for the test',
    'Correct the last test. New test on limits',
    'Verifica di matematica sulla parabola',
    'VERIFICHE ORALI',
    'Verifica il 12 gennaio',
    'Studiare per l’interrogazione',
    "Ripasso per l'esame",
    'Interrogazioni programmate',
    'Compito  in\u00a0classe di latino',
    'Prova scritta',
    'Correzione esercizi e verifica',
  ]) {
    assert.equal(announcesTest({ text, dueOn }), true, text);
  }
});

test('longer words, past tests and other meanings announce none', () => {
  for (const text of [
    'Leggere il testo a pag. 40',
    'La testa e il testamento',
    'Enter the poetry contest',
    'The latest protest',
    'Study the examples, and examine the map',
    'Verificare le soluzioni',
    'Verifica che il triangolo è rettangolo',
    'Verifica l’identità 12',
    'Domande di verifica pag. 33',
    'Correzione della verifica',
    'Correzione del compito in classe',
    'Riportare la verifica firmata',
    'Rivedere l’ultima verifica',
    'Esercizi in preparazione alla verifica',
    'La verifica di storia è rinviata',
    'Compito per casa: es. 4',
    'Esame del testo poetico',
    'Go over the written test',
    'Test corrections',
    'No test this week',
    'The test is cancelled',
    'Test yourself, page 80',
    'Draw the test tubes',
    'See https://example.org/test/4',
    '',
  ]) {
    assert.equal(announcesTest({ text, dueOn }), false, text);
  }
});

test('an entry without a due day announces a test only if it looks ahead', () => {
  const announces = (text) => announcesTest({ text, dueOn: null });
  assert.equal(announces('Verifica scritta'), false);
  assert.equal(announces('Interrogazioni'), false);
  assert.equal(announces('Per lunedì studiare pagg. 40-45'), false);
  assert.equal(announces('Venerdì verifica'), true);
  assert.equal(announces('Ripassare per la verifica'), true);
  assert.equal(announces('Test next lesson'), true);
});

test('a text gives a subject only where it names exactly one', () => {
  const subjects = [
    'Matematica',
    'Lingua e letteratura italiana',
    'Lingua inglese',
    'Storia',
    'Storia dell’arte',
    'Scienze naturali',
    'Scienze motorie',
    'Maths',
  ].map((subject) => ({ subject }));
  for (const [text, expected] of [
    ['Verifica di MATEMATICA sulla parabola', 'Matematica'],
    ['Compito in classe d’italiano', 'Lingua e letteratura italiana'],
    ['Verifica di letteratura inglese', 'Lingua inglese'],
    ['Interrogazione di storia', 'Storia'],
    ["Interrogazione di storia dell'arte", 'Storia dell’arte'],
    ['Verifica di arte', 'Storia dell’arte'],
    ['Verifica di scienze naturali', 'Scienze naturali'],
    ['Math test', 'Maths'],
    ['Verifica di scienze', null],
    ['Verifiche di storia e inglese', null],
    ['Verifica sulla preistoria', null],
  ]) {
    assert.equal(subjectNamedIn(text, subjects)?.subject ?? null, expected, text);
  }
});
