// A notice is stored as its event and values, and worded when it is read. Its values hold no
// person's name or number, so none has to be taken out when an account is deleted.
import { fillTemplate } from './template.js';

export const NOTICES = {
  due_soon: {
    kind: 'due_soon',
    title: ['اقترب موعد دفعة', 'Rent is due soon'],
    body: [
      'دفعة بمبلغ {amount} عن {unit} تستحق في {dueDate}.',
      '{amount} for {unit} is due on {dueDate}.',
    ],
  },
  overdue: {
    kind: 'overdue',
    title: ['دفعة متأخرة', 'Rent is overdue'],
    body: [
      'دفعة بمبلغ {amount} عن {unit} مستحقة منذ {dueDate}.',
      '{amount} for {unit} has been due since {dueDate}.',
    ],
  },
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
  request_opened: {
    kind: 'request_update',
    title: ['طلب صيانة جديد', 'New maintenance request'],
    body: ['طلب صيانة ({category}) في {unit}.', 'A request ({category}) was opened for {unit}.'],
  },
  request_moved: {
    kind: 'request_update',
    title: ['تحديث على طلب صيانة', 'Request updated'],
    body: [
      'حالة طلب الصيانة ({category}) في {unit}: {requestStatus}.',
      'The request ({category}) for {unit} is now: {requestStatus}.',
    ],
  },
  request_commented: {
    kind: 'request_update',
    title: ['تعليق جديد', 'New comment'],
    body: [
      'أُضيف تعليق على طلب الصيانة ({category}) في {unit}.',
      'There is a new comment on the request ({category}) for {unit}.',
    ],
  },
};

// Sentences that follow the body when the notice has that value.
const ADDITIONS = {
  balance: ['المتبقي على الدفعة {balance}.', '{balance} stays due.'],
  waived: ['أُعفيت من {waived}.', '{waived} was waived.'],
  seqs: ['الدفعات التي عادت مستحقة: {seqs}.', 'Installments due again: {seqs}.'],
};

export function noticeText(event, values, locale) {
  const write = (pair) => fillTemplate(pair, locale, values);
  const { title, body } = NOTICES[event];
  const additions = Object.entries(ADDITIONS).filter(([name]) => values[name]);
  return {
    title: write(title),
    body: [body, ...additions.map(([, sentence]) => sentence)].map(write).join('\n'),
  };
}
