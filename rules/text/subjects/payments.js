export const errors = {
  receipt_needed: ['أرفق إيصال السداد.', 'Attach the receipt.'],
  shortfall_needed: [
    'المبلغ أقل من المستحق. اختر إبقاء الفرق مستحقًا أو الإعفاء منه.',
    'The amount is short. Choose whether the rest stays due or is waived.',
  ],
  write_off_note: ['اكتب سبب الإعفاء.', 'Say why the balance is written off.'],
  installment_pending_review: [
    'لهذه الدفعة تأكيد سداد قيد المراجعة.',
    'This installment already has a confirmation under review.',
  ],
  installment_paid: ['هذه الدفعة مسددة.', 'This installment is already paid.'],
  installment_cancelled: ['هذه الدفعة ملغاة.', 'This installment is cancelled.'],
  confirmation_under_review: [
    'هذا السداد ما زال قيد المراجعة.',
    'This payment is still under review.',
  ],
  confirmation_approved: ['سبق اعتماد هذا السداد.', 'This payment was already approved.'],
  confirmation_rejected: ['سبق رفض هذا السداد.', 'This payment was already rejected.'],
  confirmation_withdrawn: ['سُحب تأكيد السداد هذا.', 'This confirmation was withdrawn.'],
  confirmation_reversed: ['سبق إلغاء اعتماد هذا السداد.', 'This approval was already reversed.'],
  balance_changed: [
    'تغيّر المستحق على الدفعة وأصبح {balance}. راجعه ثم حاول مجددًا.',
    'The balance is now {balance}. Check it and try again.',
  ],
};

export const notices = {
  payment_submitted: {
    kind: 'payment_submitted',
    title: ['سداد بانتظار مراجعتك', 'A payment awaits your review'],
    body: [
      'وصل تأكيد سداد بمبلغ {amount} للدفعة {seq} عن {unit}.',
      '{amount} was confirmed for installment {seq} of {unit}.',
    ],
  },
  payment_withdrawn: {
    kind: 'lease_update',
    title: ['سُحب تأكيد سداد', 'A confirmation was withdrawn'],
    body: [
      'سحب المستأجر تأكيد سداد {amount} للدفعة {seq} عن {unit}.',
      'The tenant withdrew {amount} for installment {seq} of {unit}.',
    ],
  },
  payment_approved: {
    kind: 'payment_decision',
    title: ['تم اعتماد السداد', 'Payment approved'],
    body: [
      'اعتمد المؤجر سداد {amount} للدفعة {seq} عن {unit}.',
      'The landlord approved {amount} for installment {seq} of {unit}.',
    ],
  },
  payment_rejected: {
    kind: 'payment_decision',
    title: ['تم رفض السداد', 'Payment rejected'],
    body: [
      'رفض المؤجر سداد {amount} للدفعة {seq} عن {unit}. السبب: {reason}',
      'The landlord rejected {amount} for installment {seq} of {unit}. Reason: {reason}',
    ],
  },
  payment_recorded: {
    kind: 'payment_decision',
    title: ['تم تسجيل سداد', 'Payment recorded'],
    body: [
      'سجّل المؤجر سداد {amount} للدفعة {seq} عن {unit}.',
      'The landlord recorded {amount} for installment {seq} of {unit}.',
    ],
  },
  payment_written_off: {
    kind: 'payment_decision',
    title: ['إعفاء من دفعة', 'Balance written off'],
    body: [
      'أغلق المؤجر الدفعة {seq} عن {unit}.',
      'The landlord closed installment {seq} of {unit}.',
    ],
  },
  payment_reversed: {
    kind: 'payment_decision',
    title: ['أُلغي اعتماد سداد', 'Approval reversed'],
    body: [
      'ألغى المؤجر اعتماده على الدفعة {seq} عن {unit}. السبب: {reason}',
      'The landlord reversed an approval on installment {seq} of {unit}. Reason: {reason}',
    ],
  },
  paid_through: {
    kind: 'payment_decision',
    title: ['تم تسجيل دفعات سابقة', 'Earlier rent recorded'],
    body: [
      'سجّل المؤجر سداد دفعات {unit} حتى {date}، بمجموع {amount}.',
      'The landlord recorded {unit} as paid up to {date}, {amount} in all.',
    ],
  },
};

export const additions = {
  balance: ['المتبقي على الدفعة {balance}.', '{balance} stays due.'],
  waived: ['أُعفيت من {waived}.', '{waived} was waived.'],
  seqs: ['عاد استحقاق: {seqs}.', 'Due again: {seqs}.'],
};
