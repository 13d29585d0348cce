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
  profile_needed: ['أكمل بياناتك أولًا.', 'Set up your profile first.'],
  profile_exists: ['سبق إنشاء حسابك.', 'You already have a profile.'],
  landlord_role_needed: [
    'أضف صفة المؤجر من «حسابي» أولًا.',
    'Add the landlord role in Profile first.',
  ],
  too_many_tries: [
    'انتهت المحاولات الخمس. اطلب رمزًا جديدًا.',
    'That was the fifth wrong try. Ask for a new code.',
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
  code_wait: [
    'لا يمكن إرسال رمز جديد قبل مرور دقيقة على الرمز السابق.',
    'A new code can be sent a minute after the last one.',
  ],
  name_needed: [
    'لم يُستخدم حساب هذا الرقم منذ مدة طويلة. أدخل الاسم المسجّل فيه.',
    "This number's account hasn't been used for a long time. Enter the name on it.",
  ],
  name_wrong: [
    'الاسم لا يطابق اسم الحساب. المحاولات المتبقية: {triesLeft}.',
    "That isn't the name on the account. Tries left: {triesLeft}.",
  ],
  account_deleted: ['تم حذف هذا الحساب.', 'This account was deleted.'],
  number_unchanged: [
    'هذا رقمك الحالي. أدخل الرقم الجديد.',
    'That is your number now. Enter the new one.',
  ],
  phone_taken: [
    'لهذا الرقم حساب آخر، فلا يمكن نقل حسابك إليه.',
    "That number has another account, so yours can't move to it.",
  ],
  number_has_no_account: [
    'لا يوجد حساب بهذا الرقم.',
    'No account has that number, or last had it.',
  ],
  number_on_own_lease: [
    'هذا رقم المستأجر في أحد عقودك. عدّل ذلك العقد أولًا.',
    "That is the tenant's number on one of your leases. Edit that lease first.",
  ],
  iban_not_saudi: [
    'أدخل رقم آيبان سعوديًا يبدأ بالحرفين SA، لا رقم الحساب.',
    'Enter a Saudi IBAN, which starts with SA, not the account number.',
  ],
  iban_length: [
    'رقم الآيبان السعودي مكوّن من 24 خانة، منها الحرفان SA.',
    'A Saudi IBAN has 24 characters, counting the SA.',
  ],
  iban_check: [
    'في رقم الآيبان خانة غير صحيحة. راجعه أو انسخه من تطبيق البنك.',
    "A character of this IBAN is wrong. Check it, or copy it from your bank's app.",
  ],
  owns_active_leases: [
    'لا يمكن حذف الحساب ولديك وحدات بعقود سارية. أنهِ العقود أولًا.',
    "You can't delete your account while your units have active leases. Terminate them first.",
  ],
};

// Anyone can put any number on a lease, so none of these quotes an IBAN or a number.
export const notices = {
  iban_changed: {
    kind: 'lease_update',
    title: ['تغيّر رقم الآيبان', 'The IBAN changed'],
    body: [
      'غيّر مؤجر {unit} رقم الآيبان. تأكد من صحته قبل حوالتك القادمة.',
      'The landlord of {unit} changed their IBAN. Check it with them before your next transfer.',
    ],
  },
  iban_removed: {
    kind: 'lease_update',
    title: ['حُذف رقم الآيبان', 'The IBAN was removed'],
    body: [
      'حذف مؤجر {unit} رقم الآيبان. اسأله عن جهة السداد قبل حوالتك القادمة.',
      'The landlord of {unit} removed their IBAN. Ask where to pay before your next transfer.',
    ],
  },
  tenant_number_changed: {
    kind: 'lease_update',
    title: ['تغيّر رقم المستأجر', "A tenant's number changed"],
    body: [
      'تغيّر رقم جوال مستأجر {unit}. تجد الرقم الجديد في العقد.',
      'The tenant of {unit} has a new mobile number. It is on the lease.',
    ],
  },
  tenant_number_lost: {
    kind: 'lease_update',
    title: ['رقم المستأجر لم يعد له', "A tenant's number has a new owner"],
    body: [
      'انتقل رقم الجوال المسجّل في عقد {unit} إلى شخص آخر، فحُذف من العقد.',
      'The mobile number on the lease of {unit} has passed to someone else, so it was taken off.',
    ],
  },
  landlord_left: {
    kind: 'lease_update',
    title: ['حذف المؤجر حسابه', 'The landlord deleted their account'],
    body: [
      'لم يعد عقد {unit} يقبل تأكيدات سداد أو طلبات صيانة. تبقى سجلاته وسنداته لديك.',
      'The lease of {unit} takes no more payments or requests. You keep its records and vouchers.',
    ],
  },
};
