import { useEffect, useState } from 'react';
import { switchRole } from '../services/api/sessions';
import { watchLinks } from '../services/device/links';
import { useSession } from '../services/session/useSession';
import { createStore, useStore } from '../utils/store';
import { placeOf } from './addresses';
import { navigationRef } from './navigationRef';

/** `{role, name, params}`: a screen to open as soon as that role's navigator is up. */
export const destination = createStore(null);

/** Makes links the destination, where they wait through sign-in. True once it is listening. */
export function useLinks() {
  const [listening, setListening] = useState(false);
  useEffect(() => {
    const stop = watchLinks((link) => destination.set(placeOf(link) ?? destination.get()));
    setListening(true);
    return stop;
  }, []);
  return listening;
}

/** Opens the destination once the navigator is `ready`, unless it is the one that it `began` at. */
export function useDestination(ready, began) {
  const wanted = useStore(destination);
  const { user, role } = useSession();
  useEffect(() => {
    if (!wanted || !ready || !user) return;
    // A link never gives anyone a role.
    if (wanted.role !== role && user.roles.includes(wanted.role))
      return void switchRole(wanted.role);
    destination.set(null);
    if (wanted.role !== role || wanted === began) return;
    navigationRef.navigate(wanted.name, wanted.params);
  }, [wanted, ready, began, user, role]);
}
