import { usePagedList, useRecord } from './queries';

export const useDocuments = (filters) => usePagedList('/documents', filters);

export const useDocument = (id) => useRecord(`/documents/${id}`);
