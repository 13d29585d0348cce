import { useRecord } from './queries';

export const useHome = () => useRecord('/home');

/** Home's counts for the bell and the tab bar, which needn't refetch on every screen. */
export const useCounts = () => useRecord('/home', null, { staleTime: 60_000 }).data ?? {};
