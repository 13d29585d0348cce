/** A phone has no address bar. Its links arrive through `destination`. */
export const browserHistory = () => undefined;
