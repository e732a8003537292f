import { ascending } from '../../utils/lists';
import {
  hasKnownHours,
  isHomeworkOfSpell,
  spellsOf,
  undatedHomeworkHorizon,
} from '../../utils/missed';
import { inList } from '../db/fragments';
import { selectEvents } from './attendance';
import { HOMEWORK_TABLES, selectHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

async function loadSpells(sql, profileId) {
  const [events, weekendsWithLessons] = await Promise.all([
    selectEvents(sql, profileId),
    // Only a weekend right after a day away decides whether a spell goes on.
    sql.column(
      `SELECT DISTINCT topics.date FROM attendance CROSS JOIN topics
       ON topics.profileId = attendance.profileId
         AND topics.date BETWEEN date(attendance.date, '+1 day') AND date(attendance.date, '+2 days')
       WHERE attendance.profileId = $profileId AND strftime('%w', attendance.date) IN ('5', '6')`,
      { profileId },
    ),
  ]);
  const lessonDays = new Set(weekendsWithLessons);
  const hasLessons = (day) => lessonDays.has(day);
  return { spells: spellsOf(events, hasLessons), hasLessons };
}

/** The newest `limit` spells away, or the one that holds `date`, with what they missed. */
export const missedSpells = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES],
  async load(sql, profileId, { date, limit }) {
    const { spells: all, hasLessons } = await loadSpells(sql, profileId);
    const chosen = date ? all.filter((spell) => spell.days.includes(date)) : all.slice(0, limit);
    const days = chosen.flatMap((spell) => spell.days);
    const horizons = chosen.map((spell) => undatedHomeworkHorizon(spell, hasLessons));
    const [{ lessons }, dated, undated] = await Promise.all([
      loadLessonDays(sql, profileId, days),
      selectHomework(sql, inList('assignedOn', 'days'), { profileId, days }),
      selectHomework(sql, 'assignedOn IS NULL AND dueOn BETWEEN $first AND $last', {
        profileId,
        first: chosen.at(-1)?.days[0],
        last: [...horizons].sort().at(-1),
      }),
    ]);
    const spells = chosen.map((spell, index) => {
      const recorded = lessons.filter((lesson) => spell.days.includes(lesson.date));
      return {
        ...spell,
        hasUnknownHours: !spell.isWhole && !spell.events.every(hasKnownHours),
        hasRecordedLessons: recorded.length > 0,
        lessons: recorded.filter((lesson) => lesson.away).sort(bySubjectOldestFirst),
        homework: [...dated, ...undated]
          .filter((item) => isHomeworkOfSpell(item, spell.days, horizons[index]))
          .sort(ascending((item) => item.dueOn)),
      };
    });
    return { spells, hasMore: !date && all.length > limit };
  },
};

const bySubjectOldestFirst = ascending(
  (lesson) => lesson.subjectKey,
  (lesson) => lesson.date,
  (lesson) => lesson.hours[0],
);
