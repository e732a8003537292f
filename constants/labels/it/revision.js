import { metaLine } from '../../../utils/phrases.js';
import { listOf } from './common.js';
import { dayAndMonth, shortDay } from './dates.js';
import { inText } from './grammar.js';
import { LESSONS } from './lessons.js';

export const REVISION = {
  title: 'Ripasso',
  range: 'Cosa ripassare',
  change: 'Cambia',
  changeName: 'Cambia cosa ripassare',
  kinds: {
    lastTest: 'Dall’ultima verifica scritta',
    lastMark: 'Dall’ultimo voto, di qualsiasi tipo',
    mark: 'Da un voto che scelgo io',
    dates: 'Tra due date',
  },
  mark: 'Voto',
  markOption: (valueText, kind) => `${valueText} (${kind})`,
  from: 'Dal',
  to: 'Al',
  span({ range, from, to }) {
    if (to) return `Da ${inText(shortDay(from))} a ${inText(shortDay(to))}`;
    if (from) return `Da ${inText(shortDay(from))} in poi`;
    return range.kind === 'lastTest'
      ? 'Tutto l’anno, perché nessuna verifica scritta ha ancora un voto'
      : 'Tutto l’anno, perché non c’è ancora nessun voto';
  },
  progressTitle: 'Argomenti ripassati',
  progress: ({ revised, total }) => `${revised} su ${total}`,
  revised: ({ revised, total }) => `Ripassati ${revised} su ${total}`,
  lessons: (lessons) =>
    listOf(
      lessons.map(({ date, hours }) =>
        hours.length ? `${dayAndMonth(date)} (${LESSONS.hours(hours)})` : dayAndMonth(date),
      ),
    ),
  missed: (lesson) =>
    metaLine(LESSONS.away(lesson), dayAndMonth(lesson.date), lesson.isCaughtUp && LESSONS.caughtUp),
  homework: 'Compiti assegnati',
  bullet: (text) => `• ${text}`,
  note: (text) => `Il mio appunto: ${text}`,

  empty: 'Nessun argomento in questo intervallo',
  emptyHint: 'Scegli un voto precedente, o altre date.',
};
