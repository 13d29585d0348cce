import { OFFER } from '../tenancy.js';

const INVOICE = { type: 'invoice', amount: 1, issueDate: '2025-01-01' };

export default async ({
  landlord,
  landlordsRecord,
  unit,
  lease,
  paid,
  offer,
  own,
  shared,
  landlordsMove,
}) => ({
  'GET /documents': own(),
  'POST /documents': landlordsMove('/documents', {
    ...INVOICE,
    number: '7',
    partyName: 'مؤسسة الصيانة',
    description: 'فاتورة المياه',
    leaseId: lease.id,
  }),
  'GET /documents/:id': shared(`/documents/${paid.documentId}`),
  'PATCH /documents/:id': landlordsMove(
    `/documents/${(await landlord.post('/documents', { ...INVOICE, leaseId: lease.id })).id}`,
    { voidReason: 'صدرت بالخطأ' },
  ),
  'GET /documents/:id/pdf': shared(`/documents/${paid.documentId}/pdf`),
  'GET /leases/:id/statement/pdf': shared(`/leases/${lease.id}/statement/pdf`),
  'GET /exports/payments': own(),
  'GET /offers': own(),
  'POST /offers': landlordsRecord('/offers', { ...OFFER, unitId: unit.id }),
  'GET /offers/:id': landlordsRecord(`/offers/${offer.id}`),
  'PATCH /offers/:id': landlordsRecord(`/offers/${offer.id}`, { ...OFFER, status: 'sent' }),
  'DELETE /offers/:id': landlordsRecord(`/offers/${offer.id}`),
});
