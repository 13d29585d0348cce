export const errors = {
  code_length: ['رمز التحقق مكوّن من 6 أرقام.', 'The code has 6 digits.'],
  code_wrong: [
    'رمز التحقق غير صحيح. المحاولات المتبقية: {triesLeft}.',
    'That code is wrong. Tries left: {triesLeft}.',
  ],
  code_expired: [
    'انتهت صلاحية الرمز. اطلب رمزًا جديدًا.',
    'That code is no longer valid. Ask for a new one.',
  ],
  no_session: ['انتهت الجلسة. سجّل الدخول من جديد.', 'Your session has ended. Sign in again.'],
  profile_needed: ['أكمل ملفك الشخصي أولًا.', 'Set up your profile first.'],
  profile_exists: ['لديك ملف شخصي بالفعل.', 'You already have a profile.'],
  landlord_role_needed: [
    'أضف دور المؤجر من صفحة حسابي أولًا.',
    'Add the landlord role in Profile first.',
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
  owns_active_leases: [
    'لا يمكن حذف الحساب ولديك وحدات بعقود سارية. أنهِ العقود أولًا.',
    "You can't delete your account while your units have active leases. Terminate them first.",
  ],
};

export const notices = {};
