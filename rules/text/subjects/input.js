export const errors = {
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
  date_invalid: ['اختر تاريخًا صحيحًا.', 'Choose a valid date.'],
  date_range: [
    'أدخل تاريخًا ميلاديًا بين عامي {firstYear} و{lastYear}.',
    'Enter a Gregorian date between {firstYear} and {lastYear}.',
  ],
  date_in_future: ['لا يمكن أن يكون التاريخ بعد اليوم.', "The date can't be after today."],
};
