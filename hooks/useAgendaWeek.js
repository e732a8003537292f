import { useState } from 'react';
import { useProfile } from '../context/profile';
import { lastAgendaDay } from '../data/reads/homework';
import { mondayOf, shiftDay } from '../utils/days';
import { useRead, useReadAhead } from './useRead';
import { useToday } from './useToday';
import { useTodayInYear } from './useTodayInYear';

/**
 * The `day` that Agenda shows, and its week. Until the user moves, that is the view's `openingDay`
 * or today, and in a past year that year's last day.
 */
export function useAgendaWeek(openingDay) {
  const { id, isPast } = useProfile();
  const today = useToday();
  const lastDay = useRead(lastAgendaDay, undefined, { enabled: isPast })?.day;
  // A choice ends with the day, so that an app left open finds the new day's work.
  const scope = isPast ? id : today;
  const [chosen, setChosen] = useState(null);
  const target = chosen?.scope === scope ? chosen : null;
  const day = target?.day ?? (isPast ? lastDay : openingDay) ?? today;
  const monday = mondayOf(day);
  // Moves are counted, so that a second tap on a day goes to it again.
  const showDay = (next, itemKey) =>
    setChosen((last) => ({ scope, move: (last?.move ?? 0) + 1, day: next, itemKey }));
  return {
    monday,
    today,
    day,
    move: target?.move ?? 0,
    itemKey: target?.itemKey,
    showDay,
    showToday: () => showDay(today),
    step: (weeks) => showDay(shiftDay(monday, weeks * 7)),
  };
}

/** A week's read, with the weeks on each side read ahead. */
export function useWeekRead(read, monday) {
  const today = useTodayInYear();
  const week = useRead(read, { monday, today }, { keepsPrevious: true });
  const neighbours = [-7, 7].map((days) => ({ monday: shiftDay(monday, days), today }));
  useReadAhead([read], week?.monday === monday ? neighbours : []);
  return week;
}
