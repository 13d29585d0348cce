// What is wrong with one field, as [Arabic, English]. `{name}` takes a value or a limit.
export const FIELD_ERRORS = {
  required: ['هذا الحقل مطلوب.', 'This field is required.'],
  invalid: ['هذه القيمة غير صالحة.', 'This value is not valid.'],
  text_too_short: ['النص قصير. أقل عدد للأحرف {min}.', 'Enter at least {min} characters.'],
  text_too_long: ['النص طويل. أقصى عدد للأحرف {max}.', 'Enter at most {max} characters.'],
  text_characters: [
    'في النص رموز لا يمكن حفظها. أعد كتابته.',
    "The text has characters that can't be saved. Type it again.",
  ],
  number_range: [
    'أدخل عددًا صحيحًا من {min} إلى {max}.',
    'Enter a whole number from {min} to {max}.',
  ],

  phone_invalid: [
    'أدخل رقم جوال سعوديًا يبدأ بـ 05، مثل 0501234567.',
    'Enter a Saudi mobile number that starts with 05, such as 0501234567.',
  ],
  own_number: ['هذا رقم جوالك. أدخل رقم المستأجر.', "This is your own number. Enter the tenant's."],
  code_length: ['رمز التحقق مكوّن من 6 أرقام.', 'The code has 6 digits.'],
  code_wrong: [
    'رمز التحقق غير صحيح. المحاولات المتبقية: {triesLeft}.',
    'That code is wrong. Tries left: {triesLeft}.',
  ],
  code_expired: [
    'انتهت صلاحية الرمز. اطلب رمزًا جديدًا.',
    'That code is no longer valid. Ask for a new one.',
  ],

  amount_not_number: [
    'اكتب المبلغ بالأرقام فقط، مثل 15000.50.',
    'Write the amount in digits only, such as 15000.50.',
  ],
  amount_negative: ['لا يمكن أن يكون المبلغ سالبًا.', "The amount can't be negative."],
  amount_zero: ['يجب أن يكون المبلغ أكبر من صفر.', 'The amount must be more than zero.'],
  amount_grouping: [
    'الفاصلة والمسافة لفصل الآلاف فقط. استخدم النقطة للهللات، مثل 15.50.',
    'A comma or space only separates thousands. Use a point for halalas, such as 15.50.',
  ],
  amount_decimals: [
    'النقطة للهللات، وبعدها رقمان على الأكثر. اكتب الآلاف هكذا: 15000.',
    'The point is for halalas and takes at most two digits. Write thousands as 15000.',
  ],
  amount_too_large: [
    'المبلغ أكبر من الحد الأقصى، 9,999,999,999.99.',
    'The amount is over the limit of 9,999,999,999.99.',
  ],

  date_invalid: ['أدخل تاريخًا صحيحًا بصيغة YYYY-MM-DD.', 'Enter a real date as YYYY-MM-DD.'],
  date_range: [
    'أدخل تاريخًا ميلاديًا بين عامي {firstYear} و{lastYear}.',
    'Enter a Gregorian date between {firstYear} and {lastYear}.',
  ],
  date_in_future: ['لا يمكن أن يكون التاريخ بعد اليوم.', "The date can't be after today."],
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

  receipt_needed: ['أرفق إيصال السداد.', 'Attach the receipt.'],
  shortfall_needed: [
    'المبلغ أقل من المستحق. اختر إبقاء الفرق مستحقًا أو الإعفاء منه.',
    'The amount is short. Choose whether the rest stays due or is waived.',
  ],
  write_off_note: ['اكتب سبب الإعفاء.', 'Say why the balance is written off.'],
  number_automatic: [
    'هذه الصيغة محجوزة للترقيم التلقائي. اكتب رقمًا آخر أو اترك الحقل فارغًا.',
    'This form is kept for automatic numbers. Type another, or leave it blank.',
  ],

  too_many_photos: [
    'يمكن إرفاق {requestPhotos} صور على الأكثر.',
    'You can attach at most {requestPhotos} photos.',
  ],
  file_missing: [
    'لم يعد الملف المرفوع موجودًا. أرفقه من جديد.',
    'The uploaded file is no longer there. Attach it again.',
  ],
  file_not_pdf: ['يجب أن يكون الملف بصيغة PDF.', 'The file must be a PDF.'],
  file_not_photo: ['يجب أن يكون الملف صورة.', 'The file must be a photo.'],
  file_empty: ['الملف فارغ. اختر ملفًا آخر.', 'The file is empty. Choose another.'],
  file_type: [
    'نوع الملف غير مدعوم. أرفق صورة (JPEG أو PNG أو WebP أو HEIC أو AVIF) أو ملف PDF.',
    "That kind of file isn't supported. Attach a photo (JPEG, PNG, WebP, HEIC or AVIF) or a PDF.",
  ],
  file_damaged: [
    'تعذّر فتح الملف، وقد يكون تالفًا. احفظه من جديد أو أرفق لقطة شاشة له.',
    "The file doesn't open and may be damaged. Save it again, or attach a screenshot of it.",
  ],
  pdf_password: [
    'ملف PDF محمي بكلمة مرور. احفظ نسخة بلا كلمة مرور أو أرفق لقطة شاشة له.',
    'The PDF needs a password. Save a copy without one, or attach a screenshot of it.',
  ],
  pdf_pages: [
    'يتجاوز الملف {pdfPages} صفحة. أرفق الصفحات المطلوبة فقط.',
    'The PDF has more than {pdfPages} pages. Attach only the pages that matter.',
  ],
  image_pixels: [
    'أبعاد الصورة كبيرة جدًا. أرفق نسخة أصغر.',
    'The photo has too many pixels. Attach a smaller copy.',
  ],
};
