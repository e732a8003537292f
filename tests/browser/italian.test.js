import assert from 'node:assert/strict';
import { readdirSync, readFileSync } from 'node:fs';
import { Linter } from 'eslint';
import * as ENGLISH from '../../constants/labels/en/index.js';
import * as ITALIAN from '../../constants/labels/it/index.js';
import { share } from './support/actions.js';
import { STUDENT } from './support/App.js';
import { axeFaults, controlFaults, layoutFaults } from './support/inspections.js';
import { DOUBLE_TEXT } from './support/launch.js';
import { mark } from './support/records.js';
import { breakQueries } from './support/storage.js';
import { appTest } from './support/suite.js';
import { assertNone, faultsOnTour, withAxe } from './support/tourFaults.js';

const wordsOf = (text) => text.toLowerCase().match(/\p{L}{2,}/gu) ?? [];

/** The words of every string in the English labels, those inside functions too, and of dates. */
function englishWords() {
  const folder = new URL('../../constants/labels/en/', import.meta.url);
  const linter = new Linter();
  const strings = readdirSync(folder)
    .filter((name) => name.endsWith('.js'))
    .flatMap((name) => {
      linter.verify(readFileSync(new URL(name, folder), 'utf8'), {});
      const { tokens } = linter.getSourceCode().ast;
      return tokens.filter(({ type }) => ['String', 'Template'].includes(type));
    });
  const days = ['2026-11-16', '2026-11-17', '2026-11-18', '2026-11-19', '2026-10-30', '2026-12-12'];
  const dates = [...days.map(ENGLISH.longDay), ...days.map(ENGLISH.shortDay)];
  return new Set([...strings.map(({ value }) => value), ...dates].flatMap(wordsOf));
}

const ALSO_ITALIAN = wordsOf(`
  account agenda all app backup browser cache come compare data date demo due file in internet iPhone
  MB me note nov password privacy server set tue
`);
/** The app's name, the stand-in's name and user code, and links. */
const NOT_LABELS = /School Grade Diary|Demo register|\bparent\b|https:\S+/g;

/** Runs in the page. What is shown, and what is read out. */
function allText() {
  const named = [...document.querySelectorAll('[aria-label], [placeholder], [alt], option')];
  const names = named.flatMap((each) => [each.ariaLabel, each.placeholder, each.alt, each.label]);
  return [document.body.innerText, ...names].filter(Boolean).join('\n');
}

const pageLanguage = (app) => app.page.evaluate(() => document.documentElement.lang);

appTest(
  'in Italian, at double text size and 320 wide, no screen has an English word, overflows or fails axe',
  { ...withAxe, locale: 'it-IT', args: [DOUBLE_TEXT], viewport: { width: 320, height: 640 } },
  async (app) => {
    app.labels = ITALIAN;
    const english = englishWords();
    assert.ok(english.has('homework') && english.has('steady') && english.has('monday'));
    const foreign = new Map();
    async function findEnglish(screen) {
      const text = (await app.page.evaluate(allText)).replace(NOT_LABELS, '');
      const words = wordsOf(text).filter((word) => english.has(word));
      for (const word of [...words, ...(text.match(/(?<![\d.])\d+\.\d+(?![\d.])/g) ?? [])]) {
        // The picker gives each language its own name.
        if (![...ALSO_ITALIAN, 'english'].includes(word)) foreign.set(word, `${screen}: "${word}"`);
      }
    }
    const faults = await faultsOnTour(app, [layoutFaults, controlFaults, axeFaults], findEnglish);
    assertNone([...faults, ...foreign.values()]);
  },
);

appTest(
  'a chosen language reaches the open screens at once, and keeps what was typed',
  async (app) => {
    await app.choose('Agenda', 'Lesson topics');
    await app.field('Search lessons').fill('quadratic');
    await app.shows('Quadratic equations');
    await app.openFromMore('Settings');
    await app.field('Language').selectOption('Italiano');
    app.labels = ITALIAN;
    await app.shows('Impostazioni', 'Calcolo della media');
    assert.equal(await pageLanguage(app), 'it');

    await app.back();
    await app.choose('Agenda');
    assert.equal(await app.field('Cerca nelle lezioni').inputValue(), 'quadratic');
    await app.shows('Quadratic equations', 'Lun 16 nov');
    await app.field('Cerca nelle lezioni').fill('');
    assert.equal(
      await share(app, 'Condividi Lunedì 16 novembre'),
      'Lunedì 16 novembre\n• 1ª ora · Maths: Quadratic equations',
    );
    await app.choose('Voti');
    await app.shows('1° quadrimestre', 'Media generale', '7,50', 'Aggiornato oggi');
    await app.lacks('7.50', 'average', 'term');

    await app.openFromMore('Impostazioni');
    await app.field('Lingua').selectOption('Automatica');
    await app.shows('Settings', 'Average method');
    assert.equal(await pageLanguage(app), 'en');
  },
);

/** Runs in the page before the app. Keeps every text that the app ever draws. */
function recordText() {
  window.drawn = '';
  const record = () => (window.drawn += document.getElementById('root')?.textContent);
  new MutationObserver(record).observe(document, {
    subtree: true,
    childList: true,
    characterData: true,
  });
}

appTest(
  'the choice holds from the first frame of a launch, even if the diary fails',
  async (app) => {
    await app.openFromMore('Settings');
    await app.field('Language').selectOption('Italiano');
    await app.shows('Impostazioni');
    await app.page.addInitScript(recordText);
    await app.open();
    await app.shows('Media generale');
    const drawn = await app.page.evaluate(() => window.drawn);
    assert.match(drawn, /Voti/);
    assert.doesNotMatch(drawn, /Grades/);
    await breakQueries(app, 'user_version');
    await app.shows('Impossibile aprire il diario');
  },
);

appTest(
  'a year with a third term has trimestri',
  {
    locale: 'it-IT',
    accounts: [],
    giulia: { grades: [mark('Storia', '2026-11-16', '7.5', { period: 'T3' })] },
  },
  async (app) => {
    app.labels = ITALIAN;
    await app.addAccount(STUDENT);
    await app.shows('1° trimestre', '3° trimestre', '7,50');
    await app.lacks('quadrimestre');
    // A mark stays as its teacher wrote it.
    await app.has('button', /, 7\.5 \(1 voto\)$/);
  },
);

appTest(
  'a device in another language gets English',
  { accounts: [], locale: 'de-DE' },
  async (app) => {
    await app.has('button', 'Add account');
    assert.equal(await pageLanguage(app), 'en');
  },
);
