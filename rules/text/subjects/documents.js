export const errors = {
  number_automatic: [
    'هذه الصيغة محجوزة للترقيم التلقائي. اكتب رقمًا آخر أو اترك الحقل فارغًا.',
    'This form is kept for automatic numbers. Type another, or leave it blank.',
  ],
  number_taken: [
    'لديك مستند من هذا النوع بالرقم نفسه.',
    'You already have a document of this type with that number.',
  ],
};

export const notices = {};
