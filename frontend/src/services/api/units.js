import { usePagedList, useRecord } from './queries';

export const useUnits = (params) => usePagedList('/units', params);

export const useUnit = (id) => useRecord(id && `/units/${id}`);

export const unitSaving = (id) =>
  id ? { method: 'patch', url: `/units/${id}` } : { url: '/units' };

export const unitRemoval = (id) => ({ method: 'delete', url: `/units/${id}` });
