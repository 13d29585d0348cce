import { isTab } from './addresses';

const OPENING = ['NAVIGATE', 'PUSH', 'REPLACE'];
const LEAVING = ['GO_BACK', 'REPLACE'];

const recordOf = (params = {}) => params.id ?? params.leaseId ?? JSON.stringify(params);

/**
 * A form leaves when its reply comes, and by then the user may have gone back, or opened a notice
 * over it. The library would close whichever screen is on top.
 */
function afterLateLeaving(state, { type, source }) {
  if (!source || !LEAVING.includes(type) || source === state.routes.at(-1).key) return null;
  const routes = state.routes.filter(({ key }) => key !== source);
  return routes.length < state.routes.length ? { ...state, routes, index: state.index - 1 } : state;
}

/**
 * The stack's rule: each record has a screen of its own, and opening one that is already open goes
 * back to it. The library would move it to the top, which can freeze the native stack.
 */
export const keepOrder = (router) => ({
  getStateForAction(state, action, options) {
    const late = afterLateLeaving(state, action);
    if (late) return late;
    const apply = (from, type, payload) =>
      router.getStateForAction(from, { ...action, type, payload }, options);
    if (!OPENING.includes(action.type)) return apply(state, action.type, action.payload);

    const { name, params } = action.payload;
    const toTab = isTab(name) && !state.routeNames.includes(name);
    const payload = toTab ? { name: 'Tabs', params: { screen: name, params } } : action.payload;
    const index = state.routes.findLastIndex(
      (route, place) =>
        route.name === payload.name &&
        (place === 0 || recordOf(route.params) === recordOf(payload.params)),
    );
    const replaces = action.type === 'REPLACE';
    if (index < 0 || (replaces && index === state.index)) {
      return apply(state, replaces ? 'REPLACE' : 'PUSH', payload);
    }
    const routes = state.routes.slice(0, index + 1);
    return apply({ ...state, index, routes }, 'NAVIGATE', payload);
  },
});
