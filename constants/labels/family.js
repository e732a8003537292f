import { RECENT_DAYS } from '../../config/limits';
import { counted } from './common';
import { shortDay } from './dates';

export const FAMILY = {
  title: 'Family',
  offline: 'Offline – showing what each child’s last update brought',
  refreshAll: 'Refresh all',
  reorder: 'Reorder',
  moveUp: (name) => `Move ${name} up`,
  moveDown: (name) => `Move ${name} down`,
  absences: (count) => counted(count, 'unjustified absence'),
  otherEvents: (count) =>
    `${counted(count, 'late entry or early exit', 'late entries or early exits')} to justify`,
  newMark: (subject, mark) => `New mark: ${mark} in ${subject}`,
  moreMarks: (count) => counted(count, 'more new mark'),
  homework: (count, day) => `${counted(count, 'homework item')} for ${shortDay(day)}`,
  allClear: 'Nothing needs attention',
  partlyDownloaded: 'Not everything is downloaded yet',
  partlyStale: 'Some of this could not be updated.',
  deviceNote: `“New” and “unread” cover the last ${RECENT_DAYS} days, and mean not yet opened on this device.`,
  feed: 'The last seven days',
  quietWeek: 'No marks, notes, absences or communications in these days.',
  note: 'Note',
  mark: (subject, mark) => `${mark} in ${subject}`,
};
