import { tableNoticeLines } from '../table-changes.js';
import { shiftAdditions } from './payments.js';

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
    'لا يمكن حذف وحدة عليها عقد سارٍ أو لم يبدأ بعد.',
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
    'لا يمكن حذف عقد له سداد أو طلبات صيانة أو مستندات. يمكنك إنهاؤه.',
    "A lease with payments, requests or documents can't be deleted. You can terminate it.",
  ],
  lease_unit_fixed: [
    'لا يمكن نقل عقد له سداد أو طلبات صيانة أو مستندات إلى وحدة أخرى.',
    "A lease with payments, requests or documents can't move to another unit.",
  ],
  lease_terminated: ['تم إنهاء هذا العقد.', 'This lease was terminated.'],
  unit_let_again: [
    'أُجّرت الوحدة بعقد آخر من {startDate} إلى {endDate}، فلا يمكن أن يمتد هذا العقد إلى مدته.',
    "The unit is rented again from {startDate} to {endDate}, so this lease can't run into that time.",
  ],
  deposit_below_returned: [
    'سبق أن أعدتَ {amount} من مبلغ الضمان، فلا يمكن أن يقل عن ذلك.',
    "You already returned {amount} of the deposit, so it can't be less.",
  ],
  already_renewed: ['سبق تجديد هذا العقد.', 'This lease was already renewed.'],
  table_empty: ['أبقِ في الجدول دفعة واحدة على الأقل.', 'Keep at least one installment.'],
  table_too_long: [
    'لا يتسع الجدول لأكثر من {tableRows} دفعة.',
    'A table holds at most {tableRows} installments.',
  ],
  table_row_twice: ['وردت إحدى الدفعات مرتين.', 'An installment is listed twice.'],
  table_outdated: [
    'تغيّر جدول الدفعات بعد أن فتحته. راجعه ثم احفظ من جديد.',
    'The payment table changed after you opened it. Check it, then save again.',
  ],
  table_edited: [
    'جدول دفعات هذا العقد معدَّل، وتغيير التواريخ أو الإيجار يستبدله. أكّد استبداله أولًا.',
    'This lease has an edited payment table, which new dates or rent would replace. Confirm that first.',
  ],
  installment_has_payment: [
    'لا يمكن تعديل دفعة عليها سداد معتمد أو قيد المراجعة، ولا حذفها: {seqs}.',
    "An installment with a payment that is approved or under review can't be changed or removed: {seqs}.",
  ],
  tenant_fixed: [
    'لا يمكن تغيير رقم المستأجر بعد اعتماد سداد منه. للمستأجر الجديد أنشئ عقدًا جديدًا.',
    "The tenant's number can't change once a payment of theirs has been approved. A new tenant needs a new lease.",
  ],
  same_tenant_needed: [
    'سيطّلع صاحب الرقم الجديد على سجل هذا العقد. أكّد أنه المستأجر نفسه، أو أنشئ عقدًا جديدًا.',
    "The new number's owner will see this lease's history. Confirm that it is the same tenant, or make a new lease.",
  ],
  lease_acknowledged: [
    'سبق أن أرسلتَ تأكيد سداد أو طلب صيانة على هذا العقد. تواصل مع المؤجر لتصحيحه.',
    'You already sent a payment or request on this lease. Ask the landlord to correct it.',
  ],
  landlord_gone: [
    'حذف المؤجر حسابه، فلم يعد هذا العقد يقبل سدادًا أو طلبات صيانة.',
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
  termination_ahead: {
    kind: 'lease_update',
    title: ['إشعار بإنهاء العقد', 'Notice of termination'],
    body: [
      'حدّد المؤجر {date} موعدًا لإنهاء عقد {unit}. يبقى العقد قائمًا حتى ذلك اليوم.',
      'The landlord is terminating the lease of {unit} on {date}. It stands until then.',
    ],
  },
  termination_withdrawn: {
    kind: 'lease_update',
    title: ['تراجع المؤجر عن إنهاء العقد', 'Termination taken back'],
    body: [
      'عاد عقد {unit} ودفعاته إلى ما كانت عليه. تاريخ النهاية: {date}.',
      'The lease of {unit} and its installments stand as before. End date: {date}.',
    ],
  },
  table_changed: {
    kind: 'lease_update',
    title: ['تم تعديل جدول الدفعات', 'Payment table changed'],
    body(values) {
      const [arabic, english] = tableNoticeLines(values);
      return [
        `عدّل المؤجر دفعات {unit}.\n${arabic}\nإجمالي الدفعات الآن {totalAmount}.`,
        `The landlord changed the installments of {unit}.\n${english}\nThey now total {totalAmount}.`,
      ];
    },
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

export const additions = {
  ...shiftAdditions,
  creditAmount: ['رصيدك الدائن: {creditAmount}.', 'Your credit: {creditAmount}.'],
};
