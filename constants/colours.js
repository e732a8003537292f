/** The accents of `theme/colors.js` by name, in the order in which students get them. */
export const STUDENT_COLOURS = [
  'violet',
  'teal',
  'orange',
  'blue',
  'pink',
  'green',
  'gold',
  'slate',
];
