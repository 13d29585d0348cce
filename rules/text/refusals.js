// Why a whole request was refused, as [Arabic, English].
export const REFUSALS = {
  no_session: ['انتهت الجلسة. سجّل الدخول من جديد.', 'Your session has ended. Sign in again.'],
  profile_needed: ['أكمل ملفك الشخصي أولًا.', 'Set up your profile first.'],
  profile_exists: ['لديك ملف شخصي بالفعل.', 'You already have a profile.'],
  landlord_role_needed: [
    'أضف دور المؤجر من صفحة حسابي أولًا.',
    'Add the landlord role in Profile first.',
  ],
  landlord_only: ['هذا الإجراء للمؤجر فقط.', 'Only the landlord can do this.'],
  tenant_only: ['هذا الإجراء للمستأجر فقط.', 'Only the tenant can do this.'],
  not_found: [
    'هذا السجل غير موجود أو لم يعد متاحًا لك.',
    "This record doesn't exist or is no longer available to you.",
  ],

  bad_request: ['تعذّرت قراءة الطلب.', "The request couldn't be read."],
  body_too_large: ['حجم الطلب أكبر من المسموح.', 'The request is too large.'],
  file_too_large: [
    'حجم الملف أكبر من 10 ميغابايت. أرفق ملفًا أصغر.',
    'The file is over 10 MB. Attach a smaller one.',
  ],
  idempotency_conflict: [
    'سبق أن وصل هذا النموذج ببيانات أخرى.',
    'This form already arrived with other details.',
  ],
  too_many_requests: [
    'الطلبات كثيرة. انتظر قليلًا ثم حاول مجددًا.',
    'Too many requests. Wait a moment and try again.',
  ],
  too_many_uploads: [
    'بلغت الحد اليومي للملفات ({uploadsPerDay}). حاول غدًا.',
    "You have reached today's limit of {uploadsPerDay} files. Try again tomorrow.",
  ],
  too_many_tries: [
    'أدخلت رمزًا خاطئًا 5 مرات. اطلب رمزًا جديدًا.',
    'That was the fifth wrong code. Ask for a new one.',
  ],
  code_too_soon: [
    'أُرسل رمز قبل قليل. انتظر دقيقة ثم اطلب رمزًا جديدًا.',
    'A code was just sent. Wait a minute before asking for another.',
  ],
  too_many_codes: [
    'طُلبت رموز كثيرة لهذا الرقم. حاول لاحقًا.',
    'Too many codes were asked for this number. Try again later.',
  ],
  code_not_sent: ['تعذّر إرسال رمز التحقق. حاول مجددًا.', "The code couldn't be sent. Try again."],
  storage_full: [
    'مساحة الخادم ممتلئة، ولم يُحفظ شيء. حاول لاحقًا.',
    'The server is out of space, and nothing was saved. Try again later.',
  ],
  database_unavailable: [
    'تعذّر الوصول إلى قاعدة البيانات. حاول بعد قليل.',
    "The server can't reach its database. Try again shortly.",
  ],
  server_error: [
    'حدث خطأ في الخادم. حاول مجددًا.',
    'Something went wrong on the server. Try again.',
  ],

  owns_active_leases: [
    'لا يمكن حذف الحساب ولديك وحدات بعقود سارية. أنهِ العقود أولًا.',
    "You can't delete your account while your units have active leases. Terminate them first.",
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
  unit_relet: ['هذه الوحدة مؤجرة الآن لمستأجر آخر.', 'This unit is now let to someone else.'],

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

  request_moved: [
    'حالة الطلب الحالية لا تسمح بهذا الإجراء.',
    "The request's current status doesn't allow this.",
  ],
  reopen_too_late: [
    'مضى أكثر من 7 أيام على الإصلاح. أنشئ طلبًا جديدًا.',
    'It was resolved more than 7 days ago. Open a new request.',
  ],
  number_taken: [
    'لديك مستند من هذا النوع بالرقم نفسه.',
    'You already have a document of this type with that number.',
  ],
  offer_not_draft: [
    'لا يمكن تعديل العرض أو حذفه بعد إرساله.',
    "An offer can't be edited or deleted once it is sent.",
  ],
  offer_expired: ['انتهت صلاحية هذا العرض.', 'This offer has expired.'],
  offer_moved: [
    'حالة العرض الحالية لا تسمح بهذا الإجراء.',
    "The offer's current status doesn't allow this.",
  ],
  offer_changed: [
    'تغيّر العرض أثناء الحفظ. راجعه ثم حاول مجددًا.',
    'The offer changed while it was being saved. Check it and try again.',
  ],
  offer_not_leasable: [
    'يُنشأ العقد من عرض مقبول على الوحدة نفسها، مرة واحدة.',
    'A lease is made once, from an accepted offer on the same unit.',
  ],
};
