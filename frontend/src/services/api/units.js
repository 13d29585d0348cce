import { usePagedList, useRecord } from './queries';

/** The landlord's units by building, as a `RecordField` takes them. */
export const unitRecords = { path: '/units', params: { order: 'building' } };

export const useUnits = (params) =>
  usePagedList(unitRecords.path, { ...unitRecords.params, ...params });

export const useUnit = (id) => useRecord(id && `/units/${id}`);

export const unitSaving = (id) =>
  id ? { method: 'patch', url: `/units/${id}` } : { url: '/units' };

export const unitRemoval = (id) => ({ method: 'delete', url: `/units/${id}` });
