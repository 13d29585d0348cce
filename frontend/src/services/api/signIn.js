import { useRecord } from './queries';

/** `{sampleAccounts, sampleCode}` on the demo server. */
export const useSignInOptions = () =>
  useRecord('/auth/options', null, { staleTime: Infinity }).data ?? {};
