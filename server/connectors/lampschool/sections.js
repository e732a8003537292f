import { day } from '../../../contract/fields.js';
import { fromHtml, fromStored, plain } from './text.js';

const NO_NUMBER = 99;
const LONGEST_MARK = 24;
const AUGUST = 8;
const KINDS = { S: 'written', O: 'oral', P: 'practical' };

const firstTermEnd = (diary) => day.safeParse(diary.finePrimoQuadrimestre).data;

/** The platform tells no school year, but the first term ends in it. */
export function schoolYearOf(diary) {
  const end = firstTermEnd(diary);
  if (!end) return null;
  const [year, month] = end.split('-').map(Number);
  const start = month >= AUGUST ? year : year - 1;
  return `${start}/${String(start + 1).slice(2)}`;
}

/** As the platform's own site writes it: 7.25 is 7+, 7.5 is 7½ and 7.75 is 8-. */
function writeMark(value) {
  const whole = Math.floor(value);
  const quarters = { 0.25: `${whole}+`, 0.5: `${whole}½`, 0.75: `${whole + 1}-` };
  return quarters[value - whole] ?? String(value);
}

/** A word or two is the mark itself. A sentence is a comment, on a mark with no value. */
const judgementOf = (words) =>
  words.length > LONGEST_MARK ? { valueText: '—', comment: words } : { valueText: words };

function markOf({ voto, giudizio }) {
  const words = fromStored(giudizio);
  const value = Number(plain(voto) || NO_NUMBER);
  // The platform averages no judgement, not even one that reads like a number.
  if (value === NO_NUMBER) return { ...judgementOf(words), counts: false };
  const comment = words || undefined;
  if (Number.isNaN(value)) return { valueText: plain(voto), counts: false, comment };
  return { valueText: writeMark(value), valueNumeric: value, comment };
}

function grades(diary) {
  const end = firstTermEnd(diary);
  const marks = diary.valutazioni.materie.flatMap(({ materia, valutazioni }) => {
    const subject = fromStored(materia);
    return valutazioni.map((row) => ({
      subject,
      date: row.data,
      period: end && (row.data <= end ? 'T1' : 'T2'),
      kind: KINDS[row.tipo] ?? 'other',
      ...markOf(row),
    }));
  });
  // With neither number nor words it is no mark, and the platform's site hides it too.
  return marks.filter(({ valueText }) => valueText);
}

const lessonsOf = (diary) =>
  diary.lezioni.flatMap(({ denominazione, lezioni }) => {
    const subject = fromStored(denominazione);
    return lezioni.map(({ data, argomenti, attivita }) => ({
      subject,
      date: data,
      topic: plain(argomenti),
      activities: plain(attivita),
    }));
  });

const topics = (diary) =>
  lessonsOf(diary).map(({ subject, date, topic }) => ({ subject, date, topic: topic || null }));

const homework = (diary) => [
  ...lessonsOf(diary)
    .filter(({ activities }) => activities)
    .map(({ subject, date, activities }) => ({ subject, assignedOn: date, text: activities })),
  // An entry has no subject, so its teacher is the only clue to what "Test" is about.
  ...diary.avvisi.avvisiClasse.map(({ data, testo, docente }) => ({
    dueOn: data,
    text: plain(docente) ? `${fromStored(testo)} (${fromStored(docente)})` : fromStored(testo),
    expires: true,
  })),
];

function attendance({ assenze, ritardi, usciteAnticipate }) {
  const toJustify = (type) => (row) => ({ type, date: row.data, justified: row.giustifica });
  const earlyExit = ({ data, testoAutorizzazione }) => {
    const reason = fromStored(testoAutorizzazione);
    return { type: 'earlyExit', date: data, justification: reason ? { id: data, reason } : null };
  };
  return [
    ...assenze.map(toJustify('absence')),
    ...ritardi.map(toJustify('late')),
    ...usciteAnticipate.map(earlyExit),
  ];
}

function notes({ noteDisciplinari: { individuali, classe } }) {
  const note = (kind) => (row) => {
    const measures = fromStored(row.provvedimenti);
    // In the platform's own word, like the text around it.
    const text = fromStored(row.testo) + (measures && `\n\nProvvedimenti: ${measures}`);
    return { kind, date: row.data, text, teacher: fromStored(row.docente) };
  };
  return [...individuali.map(note('individual')), ...classe.map(note('class'))];
}

function communications(diary, school) {
  const documents = `/students/${encodeURIComponent(diary.alunno)}/documents`;
  const circulars = diary.circolari.map(({ idCircolare, descrizione, dataInserimento }) => {
    const title = fromStored(descrizione);
    const url = `${documents}/${encodeURIComponent(idCircolare)}`;
    const attachments = [{ name: `${title || idCircolare}.pdf`, url }];
    return { id: idCircolare, title, date: dataInserimento, attachments };
  });
  const notices = (school.notices ? diary.avvisi.avvisi : []).map((row) => ({
    title: fromStored(row.titolo),
    date: row.inizio,
    body: fromHtml(row.testoHTML),
    // Listed only while current. One that lapses was not taken back, so the family keeps it.
    expires: true,
  }));
  return [...circulars, ...notices];
}

/** Each section's records from the platform's one reply. It has no report cards. */
export const SECTION_READERS = { grades, homework, topics, attendance, notes, communications };
