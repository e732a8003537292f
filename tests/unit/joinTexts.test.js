import assert from 'node:assert/strict';
import { test } from 'node:test';
import { joinTexts } from '../../utils/joinTexts.js';

test('two texts keep all of both and nothing twice, however often they are joined', () => {
  for (const [own, other, joined] of [
    ['', 'Ask why', 'Ask why'],
    ['Ask why', '', 'Ask why'],
    ['Ask why', 'Ask why ', 'Ask why'],
    ['Ask why, and how', 'Ask why', 'Ask why, and how'],
    ['Ask why', 'Ask why, and how', 'Ask why, and how'],
    ['Page 3\n', 'Ask why', 'Page 3\n\nAsk why'],
    ['Page 3\n\nAsk why', 'Ask why\n\nPage 3', 'Page 3\n\nAsk why'],
    ['Page 3\n\nMine', 'Page 3\n\nTheirs', 'Page 3\n\nMine\n\nTheirs'],
  ]) {
    assert.equal(joinTexts(own, other), joined);
    assert.equal(joinTexts(joined, other), joined);
  }
});
