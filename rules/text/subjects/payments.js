/** Of one installment the refusal speaks plainly. Among several it says which. */
const aboutInstallment =
  (arabic, english) =>
  ({ seq } = {}) =>
    seq
      ? [`الدفعة {seq} ${arabic}`, `Installment {seq} ${english}`]
      : [`هذه الدفعة ${arabic}`, `This installment ${english}`];

function creditSpent({ refundedAmount, movedAmount } = {}) {
  const uses = [
    refundedAmount && ['استرداد بمبلغ {refundedAmount}', 'a refund of {refundedAmount}'],
    movedAmount && ['نقل {movedAmount} إلى عقد آخر', 'a move of {movedAmount} to another lease'],
  ].filter(Boolean);
  return [
    `هذا التغيير يلغي رصيدًا سبق استخدامه: ${uses.map(([ar]) => ar).join('، و')}. ألغِ ذلك أولًا من «الرصيد والضمان» في العقد.`,
    `This would take away credit that was already used: ${uses.map(([, en]) => en).join(', and ')}. Reverse that first, under Credit and deposit on the lease.`,
  ];
}

export const errors = {
  receipt_needed: ['أرفق إيصال السداد.', 'Attach the receipt.'],
  shortfall_needed: [
    'المبلغ أقل من المستحق. اختر إبقاء الفرق مستحقًا أو الإعفاء منه.',
    'The amount is short. Choose whether the rest stays due or is waived.',
  ],
  write_off_note: ['اكتب سبب الإعفاء.', 'Say why the balance is waived.'],
  installment_pending_review: aboutInstallment(
    'لها سداد قيد المراجعة.',
    'already has a payment under review.',
  ),
  installment_paid: aboutInstallment('مسددة.', 'is already paid.'),
  installment_cancelled: aboutInstallment('ملغاة.', 'is cancelled.'),
  split_short: [
    'المبلغ لا يصل إلى آخر دفعة مختارة. أدخل أكثر من {amount}، أو اختر دفعات أقل.',
    "The amount doesn't reach the last installment chosen. Enter more than {amount}, or choose fewer.",
  ],
  split_too_many: [
    'الدفعات المختارة أكثر مما يحمله سداد واحد.',
    'That is more installments than one payment can name.',
  ],
  split_other_people: [
    'السداد الواحد يكون لعقود بين المؤجر نفسه والمستأجر نفسه.',
    'One payment can only be for leases between the same landlord and tenant.',
  ],
  confirmation_under_review: [
    'هذا السداد ما زال قيد المراجعة.',
    'This payment is still under review.',
  ],
  confirmation_approved: ['سبق اعتماد هذا السداد.', 'This payment was already approved.'],
  confirmation_rejected: ['سبق رفض هذا السداد.', 'This payment was already rejected.'],
  confirmation_withdrawn: ['سُحب تأكيد هذا السداد.', 'This payment was withdrawn.'],
  confirmation_reversed: ['سبق إلغاء اعتماد هذا السداد.', 'This approval was already reversed.'],
  balance_changed: [
    'تغيّر المبلغ المستحق وأصبح {balance}. راجعه ثم حاول مجددًا.',
    'The amount due is now {balance}. Check it and try again.',
  ],
  paid_through_changed: [
    'تغيّر المستحق حتى هذا التاريخ وأصبح {amount}. راجعه ثم حاول مجددًا.',
    'What is due up to that date is now {amount}. Check it and try again.',
  ],
  preview_changed: [
    'تغيّر حساب العقد بعد عرض النتيجة. راجع النتيجة الجديدة ثم حاول مجددًا.',
    "The lease's account has changed since this was shown. Check the new result and try again.",
  ],
  credit_spent: creditSpent,
  past_credit: [
    'المبلغ أكبر من الرصيد الدائن، وهو {amount}.',
    'That is more than the credit, which is {amount}.',
  ],
  past_deposit: [
    'المبلغ أكبر من المتبقي من مبلغ الضمان، وهو {amount}.',
    'That is more than is left of the deposit, which is {amount}.',
  ],
  move_same_lease: ['اختر عقدًا آخر.', 'Choose another lease.'],
  move_other_tenant: [
    'يُنقل الرصيد إلى عقد آخر للمستأجر نفسه فقط.',
    'Credit can only move to another lease of the same tenant.',
  ],
  already_reversed: ['سبق إلغاء هذه العملية.', 'This was already reversed.'],
};

/** Puts what a payment is for in place of `{for}`: one installment, or several by lease. */
const aboutPayment = (arabic, english) => (values) => {
  const named = values.namedInstallments && '{namedInstallments}';
  return [
    arabic.replace('{for}', named ?? 'الدفعة {seq} ({unit})'),
    english.replace('{for}', named ?? 'installment {seq} of {unit}'),
  ];
};

const decision = (title, body) => ({ kind: 'payment_decision', title, body });

// In Arabic the installments follow a colon, where a dual keeps its plain form.
export const notices = {
  payment_submitted: {
    kind: 'payment_submitted',
    title: ['سداد بانتظار مراجعتك', 'A payment awaits your review'],
    body: aboutPayment('وصلك تأكيد سداد بمبلغ {amount}: {for}.', '{amount} was sent for {for}.'),
  },
  payment_withdrawn: {
    kind: 'lease_update',
    title: ['سُحب تأكيد سداد', 'A payment was withdrawn'],
    body: aboutPayment(
      'سحب المستأجر تأكيد سداد {amount}: {for}.',
      'The tenant withdrew the payment of {amount} for {for}.',
    ),
  },
  payment_dropped: decision(
    ['سُحب تأكيد سدادك', 'Your payment was withdrawn'],
    aboutPayment(
      'سُحب تأكيد سدادك بمبلغ {amount} دون مراجعة، لتغيّر أحد طرفَي العقد: {for}. احتفظ بإيصالك.',
      'Your payment of {amount} for {for} was withdrawn without a review, because a party left the lease. Keep your receipt.',
    ),
  ),
  payment_approved: decision(
    ['تم اعتماد السداد', 'Payment approved'],
    aboutPayment(
      'اعتمد المؤجر سدادك بمبلغ {amount}: {for}.',
      'The landlord approved your payment of {amount} for {for}.',
    ),
  ),
  payment_rejected: decision(
    ['تم رفض السداد', 'Payment rejected'],
    aboutPayment(
      'رفض المؤجر سدادك بمبلغ {amount}: {for}. السبب: {reason}',
      'The landlord rejected {amount} for {for}. Reason: {reason}',
    ),
  ),
  payment_recorded: decision(
    ['تم تسجيل سداد', 'Payment recorded'],
    aboutPayment(
      'سجّل المؤجر سدادك بمبلغ {amount}: {for}.',
      'The landlord recorded your payment of {amount} for {for}.',
    ),
  ),
  payment_written_off: decision(
    ['إعفاء من المتبقي', 'Balance waived'],
    aboutPayment('أعفاك المؤجر من المتبقي: {for}.', 'The landlord waived what was left of {for}.'),
  ),
  payment_reversed: decision(['أُلغي اعتماد سداد', 'Approval reversed'], (values) =>
    (values.amount === '0.00'
      ? aboutPayment(
          'ألغى المؤجر الإعفاء من المتبقي: {for}. السبب: {reason}',
          'The landlord reversed the waiver of {for}. Reason: {reason}',
        )
      : aboutPayment(
          'ألغى المؤجر اعتماد سداد {amount}: {for}. السبب: {reason}',
          'The landlord reversed the approval of {amount} for {for}. Reason: {reason}',
        ))(values),
  ),
  paid_through: decision(
    ['تم تسجيل سداد سابق', 'Earlier rent recorded'],
    [
      'سجّل المؤجر سداد دفعات {unit} حتى {date}، بمجموع {amount}.',
      'The landlord recorded {unit} as paid up to {date}, {amount} in all.',
    ],
  ),
  refund: decision(
    ['استرداد رصيد', 'Credit refunded'],
    [
      'سجّل المؤجر أنه ردّ لك {amount} من رصيدك ({unit}) بتاريخ {date}.',
      'The landlord recorded refunding you {amount} of your credit ({unit}) on {date}.',
    ],
  ),
  deposit_return: decision(
    ['إعادة مبلغ الضمان', 'Deposit returned'],
    [
      'سجّل المؤجر أنه أعاد لك {amount} من مبلغ الضمان ({unit}) بتاريخ {date}.',
      'The landlord recorded returning {amount} of your deposit ({unit}) on {date}.',
    ],
  ),
  credit_moved: decision(
    ['نُقل رصيدك إلى عقد آخر', 'Your credit was moved'],
    [
      'نُقل {amount} من رصيدك في عقد {fromUnit} إلى عقد {unit}.',
      '{amount} of your credit moved from the lease of {fromUnit} to the lease of {unit}.',
    ],
  ),
  refund_reversed: decision(
    ['أُلغي استرداد', 'Refund reversed'],
    [
      'ألغى المؤجر استرداد {amount} ({unit})، وعاد المبلغ إلى حسابك. السبب: {reason}',
      'The landlord reversed a refund of {amount} ({unit}), so it counts for you again. Reason: {reason}',
    ],
  ),
  deposit_return_reversed: decision(
    ['أُلغيت إعادة مبلغ الضمان', 'Deposit return reversed'],
    [
      'ألغى المؤجر تسجيل إعادة {amount} من مبلغ الضمان ({unit}). السبب: {reason}',
      'The landlord reversed the return of {amount} of your deposit ({unit}). Reason: {reason}',
    ],
  ),
  move_reversed: decision(
    ['أُلغي نقل رصيد', 'Credit move reversed'],
    [
      'ألغى المؤجر نقل رصيد بمبلغ {amount} ({unit}). السبب: {reason}',
      'The landlord reversed a move of {amount} of credit ({unit}). Reason: {reason}',
    ],
  ),
};

/** For any notice of an action that moves money onto or off installments. */
export const shiftAdditions = {
  coveredInstallments: [
    'يُحتسب الفائض على: {coveredInstallments}.',
    'The surplus goes towards {coveredInstallments}.',
  ],
  reopenedInstallments: [
    'عاد استحقاق: {reopenedInstallments}.',
    'Due again: {reopenedInstallments}.',
  ],
};

export const additions = {
  claimedAmount: [
    'صحّح المؤجر المبلغ من {claimedAmount} إلى {amount}.',
    'The landlord corrected the amount from {claimedAmount} to {amount}.',
  ],
  claimedDate: [
    'صحّح المؤجر تاريخ السداد من {claimedDate} إلى {date}.',
    'The landlord corrected the date from {claimedDate} to {date}.',
  ],
  balance: ['المتبقي على الدفعة {balance}.', '{balance} stays due.'],
  waived: ['مبلغ الإعفاء {waived}.', '{waived} was waived.'],
  ...shiftAdditions,
  creditAmount: ['يبقى {creditAmount} رصيدًا لك.', '{creditAmount} stays as your credit.'],
  // Stored notices of reversals from before a payment could be for several leases.
  seqs: ['عاد استحقاق: {seqs}.', 'Due again: {seqs}.'],
};
