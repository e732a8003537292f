// The student's own notes and bookmarks on lessons.
import assert from 'node:assert/strict';
import { share, tick } from './support/actions.js';
import { GIULIA, lesson } from './support/records.js';
import { appTest } from './support/suite.js';

const MAX_NOTE_LENGTH = 10_000;
const A_LESSON = /^Hours? \d/;

async function writeNote(app, lessonName, text) {
  await app.press(lessonName);
  await app.field('My note').pressSequentially(text);
  await app.back();
}

appTest('a note typed faster than it is saved is stored to its last letter', async (app) => {
  const text = 'Ask about the second example, and the third';
  await app.choose('Agenda', 'Lesson topics');
  await app.press('Hour 1, Maths');
  await app.field('My note').pressSequentially(text);
  await app.back();
  await app.press('Saved');
  await app.shows(`My note: ${text}`);
});

appTest('what the student added follows a lesson that is edited, merged and split', async (app) => {
  const signed = async (...topics) => {
    const records = topics.map((topic, index) => lesson('Maths', '2026-11-10', index + 1, topic));
    await app.controls.replaceRecords(GIULIA, 'topics', records);
    await app.refresh();
  };
  const own = 'Missed, Caught up, Note, Bookmarked';
  await app.choose('Agenda', 'Lesson topics');
  await app.press('Previous week', 'Hour 1, Maths');
  await app.field('My note').fill('Ask again');
  await tick(app, 'Bookmark');
  await tick(app, 'Caught up');
  await app.back();

  await signed('Factoring, part 1');
  await app.lists('button', A_LESSON, [`Hour 1, Maths, Factoring, part 1, ${own}`]);
  await signed('Factoring', 'Factoring');
  await app.lists('button', A_LESSON, [`Hours 1–2, Maths, Factoring, ${own}`]);
  await signed('Factoring', 'Test');
  await app.lists('button', A_LESSON, [
    `Hour 1, Maths, Factoring, ${own}`,
    'Hour 2, Maths, Test, Missed',
  ]);
  await app.press('Hour 1, Maths');
  assert.equal(await app.field('My note').inputValue(), 'Ask again');
});

appTest('Saved outlives a deleted lesson and Clear cache, and alone shares notes', async (app) => {
  await app.choose('Agenda', 'Lesson topics');
  await writeNote(app, 'Hour 2, History', 'Learn the dates');
  await app.press('Hour 1, Maths');
  await tick(app, 'Bookmark');
  await app.back();
  assert.doesNotMatch(await share(app, 'Share Tuesday'), /Learn the dates/);
  await app.press('Saved');
  const copy = await share(app, 'Share');
  assert.match(
    copy,
    /History · Tue 17 Nov · Hour 2\nThe French Revolution\nMy note: Learn the dates/,
  );
  assert.match(copy, /Maths · Mon 16 Nov · Hour 1 · Bookmarked\nQuadratic equations/);
  await app.back();

  await app.controls.deleteRecord(GIULIA, 'topics', 't3');
  await app.refresh();
  await app.lacks('The French Revolution');
  await app.press('Saved');
  const deleted = 'Hour 2, History, The French Revolution, Tue 17 Nov, My note: Learn the dates';
  await app.has('button', `${deleted}, No longer in the register`);
  await app.back();
  await app.openFromMore('Settings');
  await app.press('Clear cache', 'Clear now');
  await app.shows('Cache cleared');
  await app.back();
  await app.choose('Agenda');
  await app.press('Saved');
  await app.has('button', `${deleted}, Not downloaded`);
  await app.press('Hour 1, Maths, Quadratic equations, Mon 16 Nov, Not downloaded');
  await app.has('checkbox', 'Bookmark', { checked: true });
  await app.shows('Not downloaded');
  await app.lacks('No longer in the register');
});

appTest(
  'a note over the limit is not left without a question, and a long one is cut in Saved',
  async (app) => {
    const longest = 'word '.repeat(MAX_NOTE_LENGTH / 5);
    await app.choose('Agenda', 'Lesson topics');
    await app.press('Hour 1, Maths');
    await app.field('My note').fill(longest);
    await app.field('My note').fill(`${longest}more`);
    await app.shows('Not saved: a note holds at most 10,000 characters.');
    for (const way of ['Back', 'Previous lesson']) {
      await app.press(way);
      await app.shows('Leave without saving your note?');
      await app.press('Cancel');
      assert.equal(await app.field('My note').inputValue(), `${longest}more`);
    }
    await app.press('Back', 'Leave', 'Saved');
    await app.shows(/My note: (word ?){20,40}…/);
  },
);
