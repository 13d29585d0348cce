export const FAULT = 'تسرّب ماء تحت حوض المطبخ منذ أمس';

export const openRequest = ({ tenant, unit }) =>
  tenant.api.post('/requests', {
    unitId: unit.id,
    category: 'plumbing',
    priority: 'urgent',
    description: FAULT,
  });
