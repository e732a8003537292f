/** The sections of `GET /students/{id}/{section}`. Their schemas are in `records.js`. */
export const SECTION_NAMES = [
  'grades',
  'homework',
  'topics',
  'attendance',
  'notes',
  'reportCards',
  'communications',
];
