import { OFFER } from '../tenancy.js';

export default ({ landlordsRecord, unit, lease, paid, offer, own, shared, landlordsMove }) => ({
  'GET /documents': own(),
  'POST /documents': landlordsMove('/documents', {
    type: 'invoice',
    amount: 1,
    issueDate: '2025-01-01',
    number: '7',
    leaseId: lease.id,
  }),
  'GET /documents/:id': shared(`/documents/${paid.documentId}`),
  'GET /documents/:id/pdf': shared(`/documents/${paid.documentId}/pdf`),
  'GET /offers': own(),
  'POST /offers': landlordsRecord('/offers', { ...OFFER, unitId: unit.id }),
  'GET /offers/:id': landlordsRecord(`/offers/${offer.id}`),
  'PATCH /offers/:id': landlordsRecord(`/offers/${offer.id}`, { ...OFFER, status: 'sent' }),
  'DELETE /offers/:id': landlordsRecord(`/offers/${offer.id}`),
});
