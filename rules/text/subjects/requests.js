export const errors = {
  too_many_photos: [
    'يمكن إرفاق {requestPhotos} صور على الأكثر.',
    'You can attach at most {requestPhotos} photos.',
  ],
  unit_relet: ['هذه الوحدة مؤجرة الآن لمستأجر آخر.', 'This unit is now rented to someone else.'],
  request_moved: [
    'حالة الطلب الحالية لا تسمح بهذا الإجراء.',
    "The request's current status doesn't allow this.",
  ],
  reopen_too_late: [
    'مضى أكثر من 7 أيام على الإصلاح. أنشئ طلبًا جديدًا.',
    'It was resolved more than 7 days ago. Open a new request.',
  ],
};

const isUrgent = ({ priority }) => priority === 'urgent';
const isReopened = ({ requestStatus }) => requestStatus === 'open';

function movedTitle(values) {
  if (!isReopened(values)) return ['تحديث حالة طلب الصيانة', 'Request status changed'];
  return isUrgent(values)
    ? ['أُعيد فتح طلب صيانة عاجل', 'An urgent request was reopened']
    : ['أُعيد فتح طلب صيانة', 'A request was reopened'];
}

export const notices = {
  request_opened: {
    kind: 'request_update',
    title: (values) =>
      isUrgent(values)
        ? ['طلب صيانة عاجل', 'Urgent maintenance request']
        : ['طلب صيانة جديد', 'New maintenance request'],
    body: ['طلب صيانة ({category}) في {unit}.', 'A request ({category}) was opened for {unit}.'],
  },
  request_moved: {
    kind: 'request_update',
    title: movedTitle,
    body: (values) =>
      isReopened(values)
        ? [
            'أفاد المستأجر بأن العطل ({category}) في {unit} ما زال قائمًا.',
            'The tenant says that the fault ({category}) in {unit} remains.',
          ]
        : [
            'حالة طلب الصيانة ({category}) في {unit}: {requestStatus}.',
            'The request ({category}) for {unit} is now: {requestStatus}.',
          ],
  },
  request_dropped: {
    kind: 'request_update',
    title: ['أُلغي طلب صيانة', 'A request was cancelled'],
    body: [
      'أُلغي طلب الصيانة ({category}) في {unit} لأن الطرف الآخر لم يعد مرتبطًا بالعقد.',
      'The request ({category}) for {unit} was cancelled, since the other party is no longer on the lease.',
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
