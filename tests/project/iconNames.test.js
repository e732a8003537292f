import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import babel from '@babel/core';
import { inProject, ROOT } from '../../scripts/lib/commands.js';
import { filesUnder } from '../../scripts/lib/sources.js';
import { ICON_NAMES } from '../../theme/iconNames.js';

function possibleTexts(node) {
  if (node?.type === 'StringLiteral') return [node.value];
  const branches = [node?.expression, node?.consequent, node?.alternate, node?.right];
  return branches.filter(Boolean).flatMap(possibleTexts);
}

function iconsIn(file) {
  const values = [];
  const tree = babel.parseSync(readFileSync(inProject(file), 'utf8'), {
    configFile: false,
    parserOpts: { plugins: ['jsx'] },
  });
  babel.traverse(tree, {
    JSXAttribute({ node, parent }) {
      if (node.name.name === (parent.name.name === 'Icon' ? 'name' : 'icon'))
        values.push(node.value);
    },
    ObjectProperty({ node }) {
      if (node.key.name === 'icon') values.push(node.value);
    },
    VariableDeclarator({ node }) {
      if (node.id.name === 'icon') values.push(node.init);
    },
    // A row of theme/subjects.js: a pattern, an icon and an accent.
    ArrayExpression({ node: { elements } }) {
      if (elements[0]?.type === 'RegExpLiteral') values.push(elements[1]);
    },
  });
  return values.flatMap(possibleTexts);
}

test('the icon font holds every icon in use, and no other', () => {
  const files = ['components', 'theme'].flatMap((folder) => filesUnder(ROOT, folder));
  const used = new Set(files.filter((file) => /\.jsx?$/.test(file)).flatMap(iconsIn));
  assert.deepEqual([...used].sort(), ICON_NAMES.toSorted());
});
