import { createContext, useContext } from 'react';

/** Controls inside `<Locked value>` take no input, and look as they did. */
export const Locked = createContext(false);

export const useLocked = () => useContext(Locked);
