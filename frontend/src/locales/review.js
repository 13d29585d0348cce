export const ar = {
  queueTitle: 'مراجعة السداد',
  title: 'مراجعة الإيصال',
  arrearsTitle: 'المتأخرات',
  recordTitle: 'تسجيل سداد',
};

export const en = {
  queueTitle: 'Payment review',
  title: 'Review receipt',
  arrearsTitle: 'Arrears',
  recordTitle: 'Record a payment',
};
