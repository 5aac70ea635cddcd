import type { Clock } from './Clock';

export const systemClock: Clock = {
  getTime: () => Date.now(),
  getTimeZone: () => {
    const { timeZone } = new Intl.DateTimeFormat().resolvedOptions();
    // Some phones report an offset such as GMT+01:00, which is not an IANA name.
    return timeZone.includes('/') ? timeZone : 'UTC';
  },
  getJitter: () => Math.random(),
  setTimeout: (callback, delayMs) => {
    const timeoutId = setTimeout(callback, delayMs);
    return () => clearTimeout(timeoutId);
  },
};
