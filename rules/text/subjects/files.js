export const errors = {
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
  file_too_large: [
    'حجم الملف أكبر من 10 ميغابايت. أرفق ملفًا أصغر.',
    'The file is over 10 MB. Attach a smaller one.',
  ],
  too_many_uploads: [
    'بلغت الحد اليومي للملفات ({uploadsPerDay}). حاول غدًا.',
    "You have reached today's limit of {uploadsPerDay} files. Try again tomorrow.",
  ],
};
