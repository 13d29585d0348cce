export const errors = {
  landlord_only: ['هذا الإجراء للمؤجر فقط.', 'Only the landlord can do this.'],
  tenant_only: ['هذا الإجراء للمستأجر فقط.', 'Only the tenant can do this.'],
  not_found: [
    'هذا السجل غير موجود أو لم يعد متاحًا لك.',
    "This record doesn't exist or is no longer available to you.",
  ],
  bad_request: ['تعذّرت قراءة البيانات المرسلة.', "What was sent couldn't be read."],
  body_too_large: ['حجم البيانات المرسلة أكبر من المسموح.', 'What was sent is too large.'],
  idempotency_conflict: [
    'سبق أن وصل هذا النموذج ببيانات أخرى.',
    'This form already arrived with other details.',
  ],
  too_many_requests: [
    'محاولات كثيرة. انتظر قليلًا ثم حاول مجددًا.',
    'Too many attempts. Wait a moment and try again.',
  ],
  storage_full: [
    'مساحة الخادم ممتلئة، ولم يُحفظ شيء. حاول لاحقًا.',
    'The server is out of space, and nothing was saved. Try again later.',
  ],
  database_unavailable: [
    'الخدمة غير متاحة حاليًا. حاول بعد قليل.',
    'The service is unavailable right now. Try again shortly.',
  ],
  server_error: ['حدث خطأ لدينا. حاول مجددًا.', 'Something went wrong on our side. Try again.'],
};
