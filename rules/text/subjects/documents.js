export const errors = {
  number_automatic: [
    'هذه الصيغة محجوزة للترقيم التلقائي. اكتب رقمًا آخر أو اترك الحقل فارغًا.',
    'This format is reserved for automatic numbers. Type another, or leave it blank.',
  ],
  number_taken: [
    'لديك مستند من هذا النوع بالرقم نفسه.',
    'You already have a document of this type with that number.',
  ],
  document_void: ['هذا المستند ملغى من قبل.', 'This document is already void.'],
  document_of_payment: [
    'صدر هذا السند عن سداد معتمد، ويُلغى بإلغاء اعتماد ذلك السداد.',
    'This voucher belongs to an approved payment. Reverse the payment to void it.',
  ],
  document_of_refund: [
    'صدر هذا السند عن استرداد، ويُلغى بإلغاء ذلك الاسترداد من «الرصيد والضمان» في العقد.',
    'This voucher belongs to a refund. To void it, reverse the refund under Credit and deposit on the lease.',
  ],
  range_backwards: ['تاريخ النهاية يسبق تاريخ البداية.', 'The last date comes before the first.'],
  export_too_large: [
    'في هذه الفترة أكثر من {max} عملية. اختر فترة أقصر.',
    'This period holds more than {max} entries. Choose a shorter one.',
  ],
};

export const notices = {
  invoice_issued: {
    kind: 'lease_update',
    title: ['فاتورة جديدة', 'New invoice'],
    body: [
      'أصدر المؤجر الفاتورة {numberText} بمبلغ {amount} عن {unit}.',
      'The landlord issued invoice {numberText} of {amount} for {unit}.',
    ],
  },
  invoice_voided: {
    kind: 'lease_update',
    title: ['تم إلغاء فاتورة', 'Invoice voided'],
    body: [
      'ألغى المؤجر الفاتورة {numberText} بمبلغ {amount} عن {unit}.',
      'The landlord voided invoice {numberText} of {amount} for {unit}.',
    ],
  },
};
