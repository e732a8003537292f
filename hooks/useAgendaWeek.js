import { useState } from 'react';
import { useProfile } from '../context/profile';
import { lastAgendaDay } from '../data/reads/homework';
import { mondayOf, shiftDay } from '../utils/days';
import { useRead, useReadAhead } from './useRead';
import { useToday } from './useToday';

/**
 * The week that Agenda shows, and the `target` day to scroll to. Until the user moves, it follows
 * today, or in a past year that year's last day.
 */
export function useAgendaWeek() {
  const { id, isPast } = useProfile();
  const today = useToday();
  const lastDay = useRead(lastAgendaDay, undefined, { enabled: isPast })?.day;
  const year = isPast ? id : 'current';
  const [chosen, setChosen] = useState(null);
  const target = chosen?.year === year ? chosen : null;
  const day = target?.day ?? ((isPast && lastDay) || today);
  const monday = mondayOf(day);
  // Moves are counted, so that a second tap on a day goes to it again.
  const moveTo = (place) => setChosen((last) => ({ year, move: (last?.move ?? 0) + 1, ...place }));
  return {
    monday,
    today,
    day,
    target,
    showDay: (next) => moveTo({ day: next }),
    showToday: () => moveTo({ day: today }),
    step: (weeks) => moveTo({ day: shiftDay(monday, weeks * 7), isWholeWeek: true }),
  };
}

/** A week's read, with the weeks on each side read ahead. */
export function useWeekRead(read, monday) {
  const week = useRead(read, { monday }, { keepsPrevious: true });
  const neighbours = [-7, 7].map((days) => ({ monday: shiftDay(monday, days) }));
  useReadAhead([read], week?.monday === monday ? neighbours : []);
  return week;
}
