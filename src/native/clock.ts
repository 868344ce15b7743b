import type { Clock } from '../services/Clock';

export const clock: Clock = {
  getTime: () => Date.now(),

  startTimer(delayMs, callback) {
    const timer = setTimeout(callback, delayMs);
    return () => clearTimeout(timer);
  },
};
