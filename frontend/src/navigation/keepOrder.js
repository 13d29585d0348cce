import { isTab } from './addresses';

const OPENING = ['NAVIGATE', 'PUSH', 'REPLACE'];

const recordOf = (params = {}) => params.id ?? JSON.stringify(params);

/**
 * The stack's rule: each record has a screen of its own, and opening one that is already open goes
 * back to it. The library would move it to the top, which can freeze the native stack.
 */
export const keepOrder = (router) => ({
  getStateForAction(state, action, options) {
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
