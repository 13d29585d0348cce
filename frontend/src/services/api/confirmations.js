import { usePagedList, useRecord, useWrite } from './queries';

export const confirmationUrl = (id) => `/confirmations/${id}`;

export const useConfirmation = (id) => useRecord(id && confirmationUrl(id));

export const useConfirmations = (filters) => usePagedList('/confirmations', filters);

/** `run({status, …})` approves or withdraws a confirmation. */
export const useDecision = (id, options) =>
  useWrite((data) => ({ method: 'patch', url: confirmationUrl(id), data }), options);

/** The record changed under the user's hands: someone else's move came first. */
export const isConflict = (error) => error.response?.status === 409;
