import { STUDENT_COLOURS } from '../constants/colours';

// By the folded name, in English and Italian. The first match wins.
const KNOWN_SUBJECTS = [
  [/physical ed|^p\.?e\.?$|motori|sport|educazione fisica/, 'sports-basketball', 'orange'],
  [/comput|informati|technolog|tecnolog/, 'computer', 'slate'],
  [/math|matemat/, 'calculate', 'blue'],
  [/physics|fisica/, 'bolt', 'gold'],
  [/chemi|chimi/, 'science', 'teal'],
  [/scien|biolog/, 'eco', 'green'],
  [/\bart[es]?\b|draw|disegno/, 'palette', 'pink'],
  [/geo/, 'public', 'teal'],
  [/histor|storia/, 'account-balance', 'orange'],
  [/philos|filosof/, 'psychology', 'violet'],
  [/latin|gre[ce]/, 'history-edu', 'slate'],
  [/itali/, 'auto-stories', 'pink'],
  [/engl|ingl|fren|franc|spa[ng]|germ|tedes/, 'translate', 'teal'],
  [/music/, 'music-note', 'violet'],
  [/relig/, 'volunteer-activism', 'gold'],
  [/civic|law|diritto/, 'gavel', 'green'],
];

/** A subject's icon and accent, the same on every screen and for every child. */
export function subjectLook(subjectKey) {
  if (!subjectKey) return { icon: 'assignment', accent: 'neutral' };
  const known = KNOWN_SUBJECTS.find(([pattern]) => pattern.test(subjectKey));
  if (known) return { icon: known[1], accent: known[2] };
  const hash = [...subjectKey].reduce((sum, letter) => sum + letter.codePointAt(0), 0);
  return { icon: 'menu-book', accent: STUDENT_COLOURS[hash % STUDENT_COLOURS.length] };
}
