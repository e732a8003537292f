import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { dayOf } from '../utils/days';
import { firstDayAhead } from '../utils/homework';

// Checking often also catches a changed clock or time zone, which a timer set for midnight misses.
const CHECK_EVERY_MS = 20_000;

const listeners = new Set();
const notify = () => listeners.forEach((listener) => listener());
let stopChecking;

function subscribe(listener) {
  if (!listeners.size) {
    const timer = setInterval(notify, CHECK_EVERY_MS);
    const foreground = AppState.addEventListener('change', notify);
    stopChecking = () => {
      clearInterval(timer);
      foreground.remove();
    };
  }
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (!listeners.size) stopChecking();
  };
}

/** A value that moves with the time. `read` must give a primitive. */
export const useClock = (read) => useSyncExternalStore(subscribe, read);

const currentDay = () => dayOf(new Date());

export const useToday = () => useClock(currentDay);

const currentFirstDayAhead = () => firstDayAhead(new Date());

/** Today until school ends, and then tomorrow. */
export const useFirstDayAhead = () => useClock(currentFirstDayAhead);
