import { listOf } from './common.js';

export const EVENING = {
  title: 'Colloqui',
  hint: 'Dalla materia più debole, con spazio per le tue domande',
  order: 'Dalla materia più debole nel suo ultimo periodo.',
  missedNote:
    'Le ore perse contano solo le lezioni registrate, e lasciano fuori le assenze di cui il registro non indica le ore.',
  teachers: (names) => listOf(names),
  noMarks: 'Nessun voto',
  latestMarks: 'Ultimi voti',
  teacherNotes: (teacherCount) =>
    teacherCount > 1 ? 'Note dei docenti della materia' : 'Note di chi insegna la materia',
  otherNotes: 'Altre note',
  otherNotesHint: 'Il registro non le collega a chi insegna una materia.',
  moreNotes: (count) => (count === 1 ? 'Un’altra nota in Note' : `Altre ${count} note in Note`),
  empty: 'Ancora nessuna materia',
  emptyHint: 'Compaiono qui con i primi voti o le prime lezioni.',

  addQuestion: 'Aggiungi una domanda',
  question: 'La mia domanda',
  questionPlaceholder: 'Cosa chiedere al colloquio',
  questionHint: 'Si salva mentre scrivi, ed è inclusa quando condividi questa pagina.',
  questionTooLong: (limit) =>
    `Non salvata: una domanda ha al massimo ${limit.toLocaleString('it')} caratteri.`,
  leaveQuestion: () => ({
    title: 'Uscire senza salvare la domanda?',
    message: 'Le ultime modifiche non sono salvate. La domanda torna com’era prima.',
    confirmTitle: 'Esci',
  }),
};
