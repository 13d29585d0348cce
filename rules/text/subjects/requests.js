export const errors = {
  too_many_photos: [
    'يمكن إرفاق {requestPhotos} صور على الأكثر.',
    'You can attach at most {requestPhotos} photos.',
  ],
  unit_relet: ['هذه الوحدة مؤجرة الآن لمستأجر آخر.', 'This unit is now let to someone else.'],
  request_moved: [
    'حالة الطلب الحالية لا تسمح بهذا الإجراء.',
    "The request's current status doesn't allow this.",
  ],
  reopen_too_late: [
    'مضى أكثر من 7 أيام على الإصلاح. أنشئ طلبًا جديدًا.',
    'It was resolved more than 7 days ago. Open a new request.',
  ],
};

export const notices = {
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
