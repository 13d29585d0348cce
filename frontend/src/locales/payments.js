export const ar = {
  scheduleTitle: 'جدول سداد الدفعات',
  installmentTitle: 'تفاصيل الدفعة',
  paymentTitle: 'تفاصيل السداد',
  payTitle: 'السداد',
  confirmTitle: 'تأكيد السداد',
};

export const en = {
  scheduleTitle: 'Payment schedule',
  installmentTitle: 'Installment',
  paymentTitle: 'Payment',
  payTitle: 'Pay',
  confirmTitle: 'Confirm payment',
};
