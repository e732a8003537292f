import { afterThisTest } from './cleanups';

const TIMERS =
  `hrtime nextTick performance queueMicrotask requestAnimationFrame cancelAnimationFrame
  requestIdleCallback cancelIdleCallback setImmediate clearImmediate setInterval clearInterval
  setTimeout clearTimeout`.split(/\s+/);

/** Moves the phone's clock on, and stops it there. Timers still run. */
export function passDays(count) {
  jest.useFakeTimers({ now: Date.now() + count * 24 * 60 * 60_000, doNotFake: TIMERS });
  afterThisTest(() => jest.useRealTimers());
}
