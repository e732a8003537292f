import { randomUUID } from 'expo-crypto';
import { joinTexts } from '../../utils/joinTexts';
import { groupBy } from '../../utils/lists';
import { searchableText } from '../../utils/search';
import { copyLessonsToAnnotations } from '../db/annotations';
import { COLUMNS, insertRows, readOfProfile } from './tables';

const STORED = ['key', 'groupId', 'search', ...COLUMNS.annotations];

const lessonOf = ({ date, subjectKey, hour, topic }) =>
  JSON.stringify([date, subjectKey, hour, topic]);

/**
 * Joins a backup's notes and bookmarks with the device's. Each of `notes` has the `key` of its
 * record here, if it has one. All rows of a lesson get one text, or it would show a part twice.
 */
export async function mergeLessonNotes(sql, profileId, notes) {
  if (!notes.length) return;
  const stored = await readOfProfile(sql, profileId, 'annotations');
  const listedKeys = new Set(
    await sql.column('SELECT key FROM topics WHERE profileId = $profileId', { profileId }),
  );
  const byKey = groupBy(stored, ({ key }) => key);
  const byGroup = groupBy(stored, ({ groupId }) => groupId);
  // A lesson that the school has deleted may have no record left to be matched by.
  const orphans = groupBy(
    stored.filter(({ key }) => !listedKeys.has(key)),
    lessonOf,
  );
  const twinsOf = (note) => byKey.get(note.key) ?? orphans.get(lessonOf(note)) ?? [];
  const lacksRow = (note) => (listedKeys.has(note.key) ? !byKey.has(note.key) : !twinsOf(note)[0]);
  const textOf = (annotations) => annotations.map(({ note }) => note).reduce(joinTexts, '');
  const hasBookmark = (annotations) => annotations.some(({ isBookmarked }) => isBookmarked);

  const changed = new Set();
  for (const others of groupBy(notes, ({ group }) => group).values()) {
    const own = [
      ...new Set(others.flatMap(twinsOf).flatMap(({ groupId }) => byGroup.get(groupId))),
    ];
    const joined = own.length && {
      note: textOf([...own, ...others]),
      isBookmarked: hasBookmark([...own, ...others]),
    };
    const groupId = own[0]?.groupId ?? randomUUID();
    for (const note of others.filter(lacksRow)) {
      changed.add({ ...note, key: note.key ?? randomUUID(), groupId, ...joined });
    }
    if (joined.note === textOf(own) && joined.isBookmarked === hasBookmark(own)) continue;
    for (const annotation of own) changed.add(Object.assign(annotation, joined));
  }
  const items = [...changed].map((each) => ({ ...each, search: searchableText([each.note]) }));
  await insertRows(sql, profileId, 'annotations', STORED, items, {
    onConflict:
      'note = excluded.note, search = excluded.search, isBookmarked = excluded.isBookmarked',
  });
  await copyLessonsToAnnotations(sql, profileId);
}
