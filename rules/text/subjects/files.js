export const errors = {
  file_missing: [
    'لم يعد الملف المرفوع موجودًا. أرفقه من جديد.',
    'The uploaded file is no longer there. Attach it again.',
  ],
  file_lost: ['هذا الملف مفقود من الخادم.', 'This file is missing from the server.'],
  file_not_pdf: ['يجب أن يكون الملف بصيغة PDF.', 'The file must be a PDF.'],
  file_not_photo: ['يجب أن يكون الملف صورة.', 'The file must be a photo.'],
  file_empty: ['الملف فارغ. اختر ملفًا آخر.', 'The file is empty. Choose another.'],
  file_type: [
    'نوع الملف غير مدعوم. أرفق صورة (JPEG أو PNG أو WebP أو HEIC أو AVIF) أو ملف PDF.',
    "That kind of file isn't supported. Attach a photo (JPEG, PNG, WebP, HEIC or AVIF) or a PDF.",
  ],
  file_damaged: [
    'تعذّر فتح الملف، وقد يكون تالفًا. نزّله أو احفظه من جديد، ثم أرفقه.',
    "The file doesn't open and may be damaged. Download or save it again, and attach that.",
  ],
  pdf_password: [
    'ملف PDF محمي بكلمة مرور. افتحه واحفظ نسخة منه بلا كلمة مرور، ثم أرفقها.',
    'The PDF needs a password. Open it, save a copy without one, and attach that.',
  ],
  pdf_pages: [
    'يتجاوز الملف {pdfPages} صفحة. أرفق الصفحات المطلوبة فقط.',
    'The PDF has more than {pdfPages} pages. Attach only the pages that matter.',
  ],
  image_pixels: [
    'أبعاد الصورة كبيرة جدًا. أرفق نسخة أصغر.',
    'The photo has too many pixels. Attach a smaller copy.',
  ],
  file_too_large: [
    'حجم الملف أكبر من 10 ميغابايت. أرفق ملفًا أصغر.',
    'The file is over 10 MB. Attach a smaller one.',
  ],
  pdf_too_heavy: [
    'محتوى ملف PDF أثقل من أن يُفتح. احفظ نسخة أخف منه.',
    'The PDF is too heavy to open. Save a lighter copy of it.',
  ],
  worker_lost: ['تعذّر تجهيز الملف. حاول مجددًا.', "The file couldn't be prepared. Try again."],
  too_many_upload_bytes: [
    'بلغت الحد اليومي لحجم الملفات ({uploadMiBPerDay} ميغابايت). حاول غدًا.',
    "You have reached today's limit of {uploadMiBPerDay} MB of files. Try again tomorrow.",
  ],
  too_many_uploads: [
    'بلغت الحد اليومي للملفات ({uploadsPerDay}). حاول غدًا.',
    "You have reached today's limit of {uploadsPerDay} files. Try again tomorrow.",
  ],
};
