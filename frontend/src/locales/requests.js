export const ar = {
  requestTitle: 'طلب الصيانة',
  title: 'طلبات الصيانة',
  newTitle: 'طلب صيانة جديد',
};

export const en = {
  requestTitle: 'Maintenance request',
  title: 'Maintenance',
  newTitle: 'New request',
};
