export const ar = {
  documentTitle: 'تفاصيل المستند',
  title: 'الفواتير والسندات',
  newTitle: 'مستند جديد',
};

export const en = {
  documentTitle: 'Document',
  title: 'Invoices & vouchers',
  newTitle: 'New document',
};
