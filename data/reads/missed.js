import { catchUpOf, isRecent, timesAwayOf } from '../../utils/catchUp';
import { groupBy } from '../../utils/lists';
import { selectEvents } from './attendance';
import { HOMEWORK_TABLES, loadHomework } from './homework';
import { LESSON_TABLES, loadLessonDays } from './lessonDays';

async function withWhatWasMissed(sql, profileId, timesAway, today) {
  if (!timesAway.length) return [];
  const days = timesAway.flatMap((timeAway) => timeAway.days);
  const lastDue = timesAway.map((timeAway) => timeAway.undatedUntil).sort();
  const [{ lessons }, set, due] = await Promise.all([
    loadLessonDays(sql, profileId, days),
    loadHomework(sql, profileId, { today, setOn: days }),
    loadHomework(sql, profileId, { today, due: [timesAway.at(-1).days[0], lastDue.at(-1)] }),
  ]);
  const homework = [...groupBy([...set, ...due], (item) => item.key).values()].map(
    ([item]) => item,
  );
  return timesAway.map((timeAway) => catchUpOf(timeAway, { lessons, homework, today }));
}

/**
 * The recent times away and at least `limit` in all, or the one that holds `date`, with what they missed.
 * `today` is null in a year that is over.
 */
export const missedWork = {
  tables: [...LESSON_TABLES, ...HOMEWORK_TABLES],
  async load(sql, profileId, { date, limit, today }) {
    const all = timesAwayOf(await selectEvents(sql, profileId));
    const chosen = all.filter((timeAway, place) =>
      date ? timeAway.days.includes(date) : place < limit || isRecent(timeAway, today),
    );
    return {
      timesAway: await withWhatWasMissed(sql, profileId, chosen, today),
      hasMore: !date && all.length > chosen.length,
    };
  },
};
