export const errors = {
  own_number: ['هذا رقم جوالك. أدخل رقم المستأجر.', "This is your own number. Enter the tenant's."],
  date_before_start: [
    'لا يمكن أن يسبق التاريخ بداية العقد.',
    "The date can't be before the lease starts.",
  ],
  end_before_start: [
    'يجب أن يكون تاريخ النهاية بعد تاريخ البداية.',
    'The end date must be after the start date.',
  ],
  term_too_short: ['يجب ألا تقل مدة العقد عن شهر.', 'A lease must last at least one month.'],
  term_too_long: [
    'يجب ألا تزيد مدة العقد على {termMonths} شهر.',
    'A lease can last at most {termMonths} months.',
  ],
  last_period_needed: [
    'الفترة الأخيرة أقصر من غيرها. اختر احتسابها كاملة أو بقدر مدتها.',
    'The last period is short. Choose whether it is billed in full or prorated.',
  ],
  rent_too_small: [
    'الإيجار أقل من أن يُقسَّم على الدفعات.',
    'The rent is too small to divide into installments.',
  ],
  unit_in_use: [
    'لا يمكن حذف وحدة عليها عقد ساري أو لم يبدأ.',
    "A unit with an active or upcoming lease can't be deleted.",
  ],
  unit_deleted: ['حُذفت هذه الوحدة.', 'This unit was deleted.'],
  lease_overlap: [
    'للوحدة عقد آخر من {startDate} إلى {endDate}. اختر مدة لا تتداخل معه.',
    "The unit has another lease from {startDate} to {endDate}. Choose dates that don't overlap it.",
  ],
  lease_has_payments: [
    'لا يمكن تعديل التواريخ أو الإيجار مع وجود سداد معتمد أو قيد المراجعة.',
    "Dates and rent can't change while a payment is approved or under review.",
  ],
  lease_has_records: [
    'لا يمكن حذف عقد له سداد أو طلبات أو مستندات. يمكنك إنهاؤه.',
    "A lease with payments, requests or documents can't be deleted. You can terminate it.",
  ],
  lease_unit_fixed: [
    'لا يمكن نقل عقد له سداد أو طلبات أو مستندات إلى وحدة أخرى.',
    "A lease with payments, requests or documents can't move to another unit.",
  ],
  lease_terminated: ['تم إنهاء هذا العقد.', 'This lease was terminated.'],
  tenant_fixed: [
    'لا يمكن تغيير رقم المستأجر بعد اعتماد سداد منه.',
    "The tenant's number can't change once a payment of theirs is approved.",
  ],
  lease_acknowledged: [
    'سبق أن أرسلت سدادًا أو طلبًا على هذا العقد. تواصل مع المؤجر لتصحيحه.',
    'You already sent a payment or request on this lease. Ask the landlord to correct it.',
  ],
  landlord_gone: [
    'حذف المؤجر حسابه، فلم يعد هذا العقد يقبل سدادًا أو طلبات.',
    'The landlord deleted their account, so this lease takes no more payments or requests.',
  ],
};

export const notices = {
  lease_linked: {
    kind: 'lease_linked',
    title: ['أُضيف عقد إلى حسابك', 'A lease was linked to you'],
    body: ['عقد {unit} من {startDate} إلى {endDate}.', '{unit}, from {startDate} to {endDate}.'],
  },
  lease_changed: {
    kind: 'lease_update',
    title: ['تم تعديل العقد', 'Lease changed'],
    body: [
      'عدّل المؤجر عقد {unit}. راجع تفاصيله ودفعاته.',
      'The landlord changed the lease of {unit}. Check its details and schedule.',
    ],
  },
  lease_terminated: {
    kind: 'lease_update',
    title: ['تم إنهاء العقد', 'Lease terminated'],
    body: ['تم إنهاء عقد {unit} بتاريخ {date}.', 'The lease of {unit} was terminated on {date}.'],
  },
  lease_declined: {
    kind: 'lease_update',
    title: ['تحقق من رقم المستأجر', "Check the tenant's number"],
    body: [
      'أفاد صاحب الرقم بأن عقد {unit} لا يخصّه.',
      'The owner of the number says that the lease of {unit} is not theirs.',
    ],
  },
};
