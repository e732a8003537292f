import { questionOf } from './evening.js';
import { metaLine } from './phrases.js';
import { blocks, bullet } from './sharedText.js';
import { WHOLE_YEAR } from './subjects.js';

const lines = (...parts) => parts.flat().filter(Boolean).join('\n');

function markLine({ GRADES, shortDay }, { date, kind, valueText, comment }) {
  const lead = metaLine(shortDay(date), GRADES.kinds[kind]);
  return bullet(lead, lines(GRADES.markText(valueText), comment));
}

const noteLines = ({ EVENING, NOTES, shortDay }, heading, { shown, moreCount }) =>
  shown.length > 0 &&
  lines(
    heading,
    shown.map(({ kind, date, teacher, text }) =>
      bullet(metaLine(NOTES.kind(kind), shortDay(date), teacher), text),
    ),
    moreCount > 0 && EVENING.moreNotes(moreCount),
  );

function briefText(labels, { subject, teachers, standing, terms, average, ...brief }, question) {
  const { ATTENDANCE, EVENING, OVERVIEW, TERMS, averageText } = labels;
  const averages = [...terms, ...(average === null ? [] : [{ period: WHOLE_YEAR, average }])];
  return lines(
    metaLine(subject, EVENING.teachers(teachers)),
    standing.isBelowSix && TERMS.standing(standing),
    metaLine(
      ...averages.map((each) =>
        OVERVIEW.figure(TERMS.names[each.period], averageText(each.average)),
      ),
    ),
    brief.missed && ATTENDANCE.missedOfSubject(brief.missed),
    brief.lastMarks.map((mark) => markLine(labels, mark)),
    noteLines(labels, EVENING.teacherNotes(teachers.length), brief.notes),
    question && OVERVIEW.figure(EVENING.question, question),
  );
}

/**
 * Parents' evening as plain text. `labels` include the year's `TERMS`, and `caveats` are lines that
 * say how old or incomplete its records are.
 */
export function eveningText(labels, profile, { average, briefs, otherNotes, questions }, caveats) {
  const { EVENING, GRADES, OVERVIEW, averageText } = labels;
  return blocks(
    lines(
      metaLine(EVENING.title, profile.studentName, profile.className, profile.schoolYear),
      average !== null && OVERVIEW.figure(GRADES.overall, averageText(average)),
      caveats,
    ),
    briefs.map((brief) => briefText(labels, brief, questionOf(questions, brief.subjectKey))),
    noteLines(labels, EVENING.otherNotes, otherNotes),
  );
}
