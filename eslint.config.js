import { pathToFileURL } from 'node:url';
import js from '@eslint/js';
import react from 'eslint-plugin-react';
import reactHooks from 'eslint-plugin-react-hooks';
import globals from 'globals';

const SHARED = ['contract', 'utils'];
const LEAVES = ['config', 'constants', 'theme'];
const STATE = ['hooks', 'context'];

/** What each folder may import, besides itself. Imports run one way, down this list. */
const MAY_IMPORT = {
  app: ['components', ...STATE, 'data', ...LEAVES, ...SHARED],
  components: [...STATE, 'data', ...LEAVES, ...SHARED],
  hooks: [...STATE, 'data', ...LEAVES, ...SHARED],
  context: [...STATE, 'data', ...LEAVES, ...SHARED],
  data: [...LEAVES, ...SHARED],
  config: [...LEAVES, ...SHARED],
  constants: [...LEAVES, ...SHARED],
  theme: [...LEAVES, ...SHARED],
  server: SHARED,
  contract: SHARED,
  utils: SHARED,
};

const filesIn = (folders) => folders.map((folder) => `${folder}/**/*.{js,jsx,mjs}`);
const APP_FILES = ['index.js', ...filesIn(Object.keys(MAY_IMPORT).filter((f) => f !== 'server'))];
const WEB_FILES = ['**/*.web.{js,jsx}'];

const NOT_IN_HERMES = 'Hermes, the JavaScript engine on phones, lacks this.';
const MISSING_PROPERTIES = [
  { property: 'toSorted' },
  { object: 'Object', property: 'groupBy' },
  { object: 'Map', property: 'groupBy' },
  { object: 'globalThis', property: 'crypto' },
  ...['PluralRules', 'RelativeTimeFormat', 'ListFormat', 'Segmenter'].map((property) => ({
    object: 'Intl',
    property,
  })),
];
const ITERATOR_HELPER =
  'MemberExpression[property.name=/^(map|filter|take|drop|flatMap|reduce|toArray|forEach|some|every|find)$/]' +
  ' > CallExpression.object[callee.property.name=/^(keys|values|entries|matchAll)$/][callee.object.name!="Object"]';

const PHONE_GLOBALS = `
  __DEV__ AbortController TextDecoder TextEncoder URL URLSearchParams cancelAnimationFrame
  clearInterval clearTimeout console fetch performance process queueMicrotask requestAnimationFrame
  require setInterval setTimeout
`
  .trim()
  .split(/\s+/);

const ROOT = new URL('.', import.meta.url).href;
const topFolderOf = (url) => url.href.slice(ROOT.length).split('/')[0];

const oneWayImports = {
  create(context) {
    const file = pathToFileURL(context.filename);
    const from = topFolderOf(file);
    function check({ source }) {
      if (!source?.value?.startsWith('.')) return;
      const to = topFolderOf(new URL(source.value, file));
      if (to === from || MAY_IMPORT[from].includes(to)) return;
      context.report({ node: source, message: `${from}/ may not import from ${to}/.` });
    }
    return {
      'ImportDeclaration, ImportExpression, ExportNamedDeclaration, ExportAllDeclaration': check,
    };
  },
};

const WORDED_PROP =
  /^(aria-label|accessibility(Label|Hint)|caption|detail|error|hint|label|message|meta|placeholder|remark|subtitle|\w*[tT]itle)$/;
const JOINERS = ['accessibleName', 'metaLine'];

/** Whether a string's value ends up between tags, or in a prop that is read out or shown. */
function isShown(node) {
  const { parent } = node;
  switch (parent.type) {
    case 'JSXAttribute':
      return WORDED_PROP.test(parent.name.name);
    case 'JSXExpressionContainer':
      return parent.parent.type !== 'JSXAttribute' || isShown(parent);
    case 'CallExpression':
      return JOINERS.includes(parent.callee.name);
    case 'ConditionalExpression':
      return parent.test !== node && isShown(parent);
    case 'BinaryExpression':
      return parent.operator === '+' && isShown(parent);
    case 'LogicalExpression':
    case 'TemplateLiteral':
      return isShown(parent);
    default:
      return false;
  }
}

/** A capitalised word that is not compared with anything, as a key's name is, or thrown. */
const readsAsSentence = ({ parent }, text) =>
  /^\p{Lu}\p{Ll}+(?![\p{L}\d])/u.test(text) &&
  !/^[!=]==$/.test(parent.operator) &&
  parent.type !== 'NewExpression';

const wordsInLabels = {
  create(context) {
    const report = (node) =>
      context.report({ node, message: 'Words belong in constants/labels/, in every language.' });
    const hasLetters = (text) => /\p{L}/u.test(text);
    function check(node, text) {
      if (hasLetters(text) && (isShown(node) || readsAsSentence(node, text))) report(node);
    }
    return {
      JSXText: (node) => hasLetters(node.value) && report(node),
      Literal: (node) => typeof node.value === 'string' && check(node, node.value),
      TemplateLiteral: (node) => check(node, node.quasis.map(({ value }) => value.raw).join(' ')),
    };
  },
};

const ONE_LANGUAGE = {
  regex: 'constants/labels/[^/]+/',
  message: 'Take labels from useWording(), which follows the language.',
};

export default [
  { ignores: ['.build/', '.expo/', 'android/', 'dist/', 'ios/'] },
  js.configs.recommended,
  {
    linterOptions: { noInlineConfig: true },
    rules: {
      eqeqeq: ['error', 'smart'],
      'no-unused-vars': ['error', { ignoreRestSiblings: true }],
      'no-var': 'error',
      'prefer-const': 'error',
    },
  },
  { files: ['**/*.jsx', 'tests/phone/**/*.js'], ...react.configs.flat.recommended },
  { files: ['**/*.jsx', 'tests/phone/**/*.js'], ...react.configs.flat['jsx-runtime'] },
  { settings: { react: { version: 'detect' } }, rules: { 'react/prop-types': 'off' } },
  { files: APP_FILES, ...reactHooks.configs.flat.recommended },
  {
    files: filesIn(Object.keys(MAY_IMPORT)),
    plugins: { layout: { rules: { 'one-way-imports': oneWayImports } } },
    rules: { 'layout/one-way-imports': 'error' },
  },
  {
    files: filesIn(['app', 'components', ...STATE]),
    plugins: { wording: { rules: { 'words-in-labels': wordsInLabels } } },
    rules: {
      'wording/words-in-labels': 'error',
      'no-restricted-imports': ['error', { patterns: [ONE_LANGUAGE] }],
    },
  },
  {
    files: APP_FILES,
    ignores: WEB_FILES,
    languageOptions: {
      globals: Object.fromEntries(PHONE_GLOBALS.map((name) => [name, 'readonly'])),
    },
    rules: {
      'no-restricted-globals': [
        'error',
        ...['crypto', 'Iterator'].map((name) => ({ name, message: NOT_IN_HERMES })),
      ],
      'no-restricted-properties': [
        'error',
        ...MISSING_PROPERTIES.map((missing) => ({ ...missing, message: NOT_IN_HERMES })),
      ],
      'no-restricted-syntax': ['error', { selector: ITERATOR_HELPER, message: NOT_IN_HERMES }],
    },
  },
  { files: WEB_FILES, languageOptions: { globals: { ...globals.browser, __DEV__: 'readonly' } } },
  { files: ['public/**/*.js'], languageOptions: { globals: globals.serviceworker } },
  {
    files: [...filesIn(['bench', 'scripts', 'server', 'tests']), '*.config.js', '**/*.cjs'],
    languageOptions: { globals: globals.node },
  },
  {
    // These hand functions to a page.
    files: [...filesIn(['bench', 'tests/browser', 'tests/project']), 'scripts/screenshots.js'],
    languageOptions: { globals: globals.browser },
  },
  { files: ['tests/phone/**'], languageOptions: { globals: globals.jest } },
];
