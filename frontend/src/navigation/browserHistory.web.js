import { addressOf, addressOfState, placeOf, stateOf } from './addresses';
import { destination } from './destination';

// The address of a link stays through sign-in, since fetching the code may reload the tab.
const signedOut = {
  getPathFromState: () => addressOf(destination.get() ?? {}) ?? '/',
  getStateFromPath: () => undefined,
};

/** The navigator's `linking`: it keeps the address bar, Back and Forward in step with the screens. */
export function browserHistory(role) {
  if (!role) return signedOut;
  return {
    getPathFromState: (state) => addressOfState(state, role),
    getStateFromPath(path) {
      const place = placeOf(path);
      return place?.role === role ? stateOf(place) : { routes: [{ name: 'Tabs' }] };
    },
  };
}
