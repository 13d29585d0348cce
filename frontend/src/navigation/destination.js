import { useEffect } from 'react';
import { createStore, useStore } from '../utils/store';
import { navigationRef } from './navigationRef';

/** `{role, name, params}`: a screen to open as soon as that role's navigator is up. */
export const destination = createStore(null);

/** `readyRole` is the role whose navigator can take an action now, if any. */
export function useDestination(readyRole) {
  const wanted = useStore(destination);
  useEffect(() => {
    if (!wanted || wanted.role !== readyRole) return;
    destination.set(null);
    navigationRef.navigate(wanted.name, wanted.params);
  }, [wanted, readyRole]);
}
