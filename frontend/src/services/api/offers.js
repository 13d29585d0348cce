import { usePagedList, useRecord } from './queries';

export const useOffers = (params) => usePagedList('/offers', params);

export const useOffer = (id) => useRecord(id && `/offers/${id}`);

export const offerSaving = (id) =>
  id ? { method: 'patch', url: `/offers/${id}` } : { url: '/offers' };

export const offerMove = (id, status) => ({ ...offerSaving(id), data: { status } });

export const offerRemoval = (id) => ({ method: 'delete', url: `/offers/${id}` });
