import { focusManager } from '@tanstack/react-query';
import { useSyncExternalStore } from 'react';
import { addDays, riyadhMoment, todayInRiyadh } from 'rental-lease-management/rules/dates';

function watchMidnight(onChange) {
  let timer;
  function check() {
    clearTimeout(timer);
    timer = setTimeout(check, riyadhMoment(addDays(todayInRiyadh(), 1), 0) - Date.now());
    onChange();
  }
  check();
  // Timers stand still while the app is in the background.
  const stopFocus = focusManager.subscribe(check);
  return () => {
    clearTimeout(timer);
    stopFocus();
  };
}

/** Riyadh's date. A screen that stays open across midnight is drawn again with the new one. */
export const useToday = () => useSyncExternalStore(watchMidnight, todayInRiyadh);
