import { quarterText } from '../../../utils/marks.js';
import { dayAndMonth } from './dates.js';
import { counted, dal, plural } from './grammar.js';
import { decimal } from './numbers.js';

/** A rounded average, or a dash for none. */
export const averageText = (rounded) => (rounded === null ? '—' : decimal(rounded, 2));

/** What a mark's colour says, for screen readers. */
const LEVELS = { bad: 'gravemente insufficiente', warning: 'insufficiente' };

const marksText = (count) => counted(count, 'voto', 'voti');
const newMarksText = (count) => counted(count, 'voto nuovo', 'voti nuovi');

export const GRADES = {
  period: 'Periodo',
  empty: 'Ancora nessun voto',
  emptyHint: 'I voti compaiono qui quando i docenti li inseriscono.',
  emptyPeriod: 'Nessun voto in questo periodo',
  showYear: 'Mostra tutto l’anno',
  withoutTerm: (count) =>
    count === 1
      ? '1 voto è senza periodo, e conta solo nella media annuale.'
      : `${count} voti sono senza periodo, e contano solo nella media annuale.`,
  newElsewhere: (count) => `${newMarksText(count)} fuori da questo periodo`,

  overall: 'Media generale',
  trendFigure: (change) =>
    change === 0 ? 'Stabile' : `${change > 0 ? '+' : '−'}${decimal(Math.abs(change), 2)}`,
  trendSince: (day) => dal(dayAndMonth(day)),
  subjectsBelowSix: (count) => `${plural(count, 'materia', 'materie')} sotto il 6`,
  belowSixLately: 'sotto il 6 nell’ultimo periodo',
  marksFigure: (count) => plural(count, 'voto', 'voti'),

  latest: 'Ultimi voti',
  allMarks: 'Tutti i voti',
  byDate: 'Voti per data',
  effect: (before, after) => `${averageText(before)} → ${averageText(after)}`,
  newMarks: newMarksText,
  isNew: 'Nuovo',
  isChanged: 'Modificato',
  changedFrom: (valueText) => `prima era ${valueText}`,

  subjects: 'Materie',
  averageName: (average) => `media ${averageText(average)}`,
  averageCaption: 'media',
  noMarks: 'Nessun voto',
  // A mark may hold a comma or a slash itself.
  lastMarks: (marks, count) =>
    `${marks.join('; ')} (${count > marks.length ? 'gli ultimi di ' : ''}${marksText(count)})`,
  belowSix: 'Sotto il 6',

  methods: { weighted: 'Media ponderata', simple: 'Media aritmetica' },
  countedFigure: (count, total) => (count === total ? `${total}` : `${count} su ${total}`),
  countedMarks: (total) => plural(total, 'voto conteggiato', 'voti conteggiati'),
  kinds: { written: 'Scritto', oral: 'Orale', practical: 'Pratico', other: 'Altro' },
  markText: (valueText) => valueText.trim() || '–',
  withLevel: (text, level) => (LEVELS[level] ? `${text}, ${LEVELS[level]}` : text),
  countsAs: (value) => `Vale ${decimal(value)}`,
  weight: (weight) => `Peso ${decimal(weight)}`,
  notAveraged: 'Non fa media',
  exclusions: {
    notCounted: 'Non fa media: lo indica il registro',
    noValue: 'Non fa media',
    zeroWeight: 'Non fa media: ha peso 0',
    negativeWeight: 'Non fa media: ha un peso negativo',
    unreadableWeight: 'Non fa media: il suo peso non è leggibile',
  },
  wholeYearOnly: 'Senza periodo: conta solo nell’anno',

  trend: 'Andamento',
  trendOfLatest: (count) => `Ultimi ${count} voti`,
  runningAverage: 'Media progressiva',
  trendName: (values) =>
    `Grafico dell’andamento, dal voto più vecchio: ${values.map((value) => decimal(value)).join('; ')}`,
};

export const NEEDS = {
  title: 'Che voto mi serve',
  first: (value) => `Come primo voto, ${quarterText(value)}`,
  one: (value) => `Al prossimo voto serve ${quarterText(value)}`,
  several: (count, value) => `Uno non basta: ${count} voti da ${quarterText(value)}`,
  outOfReach: (count) => `Più di ${count} voti da 10`,
  safe: (value) => `Basta anche ${quarterText(value)}`,
  safeWithAny: 'Basta qualsiasi voto',
  now: (average) => `ora ${averageText(average)}`,
  withWeight: (weight) => `con peso ${decimal(weight)}`,
  adjust: 'Regola e simula',
  target: { label: 'Obiettivo', lower: 'Abbassa l’obiettivo', raise: 'Alza l’obiettivo' },
  weight: { label: 'Peso del prossimo voto', lower: 'Abbassa il peso', raise: 'Alza il peso' },
  tryTitle: 'Simula dei voti',
  tryHint: 'Non vengono salvati, e non cambiano le medie vere.',
  tryMark: (value) => `Simula ${quarterText(value)}`,
  tried: (number) => ({
    label: `Voto ${number}`,
    lower: `Abbassa il voto simulato ${number}`,
    raise: `Alza il voto simulato ${number}`,
  }),
  removeTried: (number) => `Togli il voto simulato ${number}`,
};
