// The second half of a double tap lands on whatever the first half brought up, or uncovered.
import { useEffect, useState } from 'react';
import { createStore, useStore } from '../utils/store';

export const HOLD_MS = 500;

const sceneIsNew = createStore(false);
let timer;

/** Says that another screen or sheet is now under the finger. */
export function noteArrival() {
  clearTimeout(timer);
  sceneIsNew.set(true);
  timer = setTimeout(() => sceneIsNew.set(false), HOLD_MS);
}

/** True while the caller, or the screen or sheet around it, is too new to have been aimed at. */
export function useJustArrived() {
  const [isNew, setIsNew] = useState(true);
  useEffect(() => {
    const own = setTimeout(() => setIsNew(false), HOLD_MS);
    return () => clearTimeout(own);
  }, []);
  return useStore(sceneIsNew) || isNew;
}
