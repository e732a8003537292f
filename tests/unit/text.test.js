import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { safeFileName, viewableType } from '../../utils/fileNames.js';
import { splitByLinks } from '../../utils/links.js';
import { spellingKey } from '../../utils/folding.js';
import {
  excerptOf,
  holdsEveryWord,
  searchWords,
  splitByMatches,
  withoutPunctuation,
} from '../../utils/search.js';
import { anyText, forAll, textOf } from './helpers.js';

const textsOf = (parts) => parts.map((part) => part.text);
const finds = (text, query) => holdsEveryWord([text], searchWords(query));
const marked = (text, query) =>
  textsOf(splitByMatches(text, searchWords(query)).filter((part) => part.isMatch));
const linksIn = (text) => textsOf(splitByLinks(text).filter((part) => part.href));

test('a search ignores order, case, accents and apostrophes, and marks the words as written', () => {
  const topic = "Perché l’Unità d'Italia";
  for (const query of ["perche l'unita", ' L’UNITÀ  perché']) {
    assert.ok(finds(topic, query));
    assert.deepEqual(marked(topic, query), ['Perché', 'l’Unità']);
  }
  assert.deepEqual(marked(topic.normalize('NFD'), 'perche'), ['Perché'.normalize('NFD')]);
  assert.ok(!finds(topic, 'perche francia'));
});

test('signs in a search are taken literally', () => {
  for (const query of ['100%', '_', "'", '(', '.*', '\\']) {
    assert.ok(finds(`a ${query} b`, query), query);
    assert.deepEqual(marked(`a ${query} b`, query), [query]);
    assert.ok(!finds('100 plain words', query), query);
  }
});

test('a search finds letters that a keyboard lacks, and subject keys keep them', () => {
  const cases = { Straße: 'strasse', Søren: 'soren', Łódź: 'lodz', Œuvre: 'oeuvre', STRASSE: 'ß' };
  for (const [text, query] of Object.entries(cases)) assert.ok(finds(text, query), text);
  assert.deepEqual(marked('Die Straße in Łódź', 'strasse lodz'), ['Straße', 'Łódź']);
  assert.equal(spellingKey('Straße'), 'straße');
});

test('a second try drops the punctuation around words, and not that inside them', () => {
  const retried = (query) => withoutPunctuation(searchWords(query));
  assert.deepEqual(retried('“Søren” Łódź, - (a_b)?'), ['soren', 'lodz', 'a_b']);
  for (const query of ['plain words', '3.14', '(', "'"]) assert.equal(retried(query), null);
});

test('an excerpt of a long text holds its start, or its first match', () => {
  const filler = 'more words '.repeat(40);
  const text = `First\n${filler}Søren ${filler}`;
  assert.match(excerptOf(text), /^First more .{140,150}…$/);
  assert.match(excerptOf(text, ['soren']), /^…(more |words )+Søren more .*…$/);
  assert.match(excerptOf(`${'x'.repeat(500)}end`, ['end']), /^…end$/);
  assert.equal(excerptOf('Short\nnote', ['note']), 'Short note');
});

test('marking matches keeps the text whole, and marks whatever was found', () => {
  const tricky = textOf(..."aAèe\u0301İßøŒΣς'’ 😀한");
  forAll(fc.oneof(tricky, anyText), tricky, (text, query) => {
    assert.equal(textsOf(splitByMatches(text, searchWords(query))).join(''), text);
    if (searchWords(query).length && finds(text, query)) assert.ok(marked(text, query).length);
  });
});

test("only web addresses are links, without the sentence's punctuation", () => {
  const cases = [
    ['See https://a.example/x?y=1.', ['https://a.example/x?y=1']],
    [
      '(https://a.example/Pi_(number)), «https://b.example»',
      ['https://a.example/Pi_(number)', 'https://b.example'],
    ],
    ['http://a.example, WWW.b.example!', ['http://a.example', 'WWW.b.example']],
    ['javascript:alert(1) file:///a me@www.example awww.yes', []],
    ['An address starts with https://...', []],
  ];
  for (const [text, links] of cases) assert.deepEqual(linksIn(text), links);
  assert.equal(splitByLinks('www.a.example')[0].href, 'https://www.a.example');
});

test('finding links keeps the text whole', () => {
  forAll(textOf('https://', 'a.example', ...'().,/ \n"'), (text) => {
    assert.equal(textsOf(splitByLinks(text)).join(''), text);
  });
});

test("a file's name still reads like the server's", () => {
  const cases = [
    ["Circ. 12/2026 l'uscita.pdf", null, "Circ. 12-2026 l'uscita.pdf"],
    ['../a.pdf', null, 'a.pdf'],
    ['..', 'application/pdf', 'file.pdf'],
    ['Circ. n.12', 'application/pdf', 'Circ. n.12.pdf'],
    ['Pagella è.PDF', 'text/html', 'Pagella è.pdf'],
    ['Avviso prof.Rossi', 'application/pdf', 'Avviso prof.Rossi.pdf'],
    ['Notice', 'constructor', 'Notice'],
  ];
  for (const [name, type, safe] of cases) assert.equal(safeFileName(name, type), safe);
  assert.deepEqual(['a.PDF', 'a.html', 'a.svg'].map(viewableType), ['application/pdf', null, null]);
});

test('any name becomes one visible path segment that a file system takes', () => {
  const names = fc.oneof(anyText, textOf(...'./\\ \0%\u202e\ud800', '..', '.pdf', '😀'.repeat(70)));
  forAll(names, fc.constantFrom('application/pdf', null), (name, type) => {
    const safe = safeFileName(name, type);
    assert.match(safe, /^[^./\\][^/\\]*$/);
    assert.doesNotMatch(safe, /[\p{Cc}\p{Cf}\p{Cs}%]/u);
    assert.ok(Buffer.byteLength(safe) <= 255);
  });
});
