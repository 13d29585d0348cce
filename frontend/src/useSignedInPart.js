import * as part from './signedInPart';

export const useSignedInPart = () => part;
