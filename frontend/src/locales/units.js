export const ar = {
  title: 'الوحدات',
  unitTitle: 'تفاصيل الوحدة',
  newTitle: 'وحدة جديدة',
};

export const en = {
  title: 'Units',
  unitTitle: 'Unit',
  newTitle: 'New unit',
};
