import { REQUEST } from '../tenancy.js';

export default ({
  landlordsMove,
  landlordsRecord,
  unit,
  request,
  notice,
  own,
  shared,
  tenantsMove,
}) => ({
  'GET /home': own(),
  'GET /arrears': own(),
  'GET /requests': own(),
  'POST /requests': tenantsMove('/requests', { ...REQUEST, unitId: unit.id, photoPaths: [] }),
  'GET /requests/:id': shared(`/requests/${request.id}`),
  'PATCH /requests/:id': landlordsMove(`/requests/${request.id}`, { status: 'in_progress' }),
  'GET /requests/:id/comments': shared(`/requests/${request.id}/comments`),
  'POST /requests/:id/comments': shared(`/requests/${request.id}/comments`, { body: 'شكرًا' }),
  'GET /notifications': own(),
  'PATCH /notifications': own({ read: true }),
  'PATCH /notifications/:id': landlordsRecord(`/notifications/${notice.id}`, { read: true }),
});
