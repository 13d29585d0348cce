import { useEffect, useReducer } from 'react';
import { leftToRight } from 'rental-lease-management/rules/format';

export const inSeconds = (seconds) => Date.now() + seconds * 1000;

function asClock(seconds) {
  const [hours, minutes] = [Math.floor(seconds / 3600), Math.floor(seconds / 60) % 60];
  const [first, ...rest] = [...(hours ? [hours] : []), minutes, seconds % 60];
  return leftToRight([first, ...rest.map((part) => String(part).padStart(2, '0'))].join(':'));
}

/** The time left until a moment, as 0:42, or null once it has come. */
export function useCountdown(until) {
  const [, tick] = useReducer((ticks) => ticks + 1, 0);
  // Counted by the clock, because timers stop while the user reads the text message.
  const seconds = Math.ceil((until - Date.now()) / 1000);
  const waiting = seconds > 0;
  useEffect(() => {
    if (!waiting) return;
    const timer = setInterval(tick, 1000);
    return () => clearInterval(timer);
  }, [waiting]);
  return waiting ? asClock(seconds) : null;
}
