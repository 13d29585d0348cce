// The names of enum values, as [Arabic, English], for the app, notices and PDFs alike.
export const LABELS = {
  role: { tenant: ['المستأجر', 'Tenant'], landlord: ['المؤجر', 'Landlord'] },
  unitType: {
    apartment: ['شقة', 'Apartment'],
    villa: ['فيلا', 'Villa'],
    shop: ['محل', 'Shop'],
    office: ['مكتب', 'Office'],
  },
  frequency: {
    monthly: ['شهري', 'Monthly'],
    quarterly: ['ربع سنوي', 'Quarterly'],
    semiannual: ['نصف سنوي', 'Semiannual'],
    annual: ['سنوي', 'Annual'],
  },
  leaseStatus: {
    pending: ['لم يبدأ', 'Not started'],
    active: ['ساري', 'Active'],
    ended: ['منتهي', 'Ended'],
    terminated: ['تم إنهاؤه', 'Terminated'],
  },
  installmentStatus: {
    unpaid: ['غير مسددة', 'Unpaid'],
    pending_review: ['قيد المراجعة', 'Under review'],
    paid: ['مسددة', 'Paid'],
    cancelled: ['ملغاة', 'Cancelled'],
  },
  confirmationStatus: {
    under_review: ['قيد المراجعة', 'Under review'],
    approved: ['معتمد', 'Approved'],
    rejected: ['مرفوض', 'Rejected'],
    withdrawn: ['سُحب التأكيد', 'Withdrawn'],
    reversed: ['أُلغي اعتماده', 'Reversed'],
  },
  method: {
    bank_transfer: ['حوالة بنكية', 'Bank transfer'],
    cash: ['نقدًا', 'Cash'],
    cheque: ['شيك', 'Cheque'],
    ejar: ['عبر إيجار أو سداد', 'Ejar or SADAD'],
    other: ['أخرى', 'Other'],
  },
  category: {
    plumbing: ['سباكة', 'Plumbing'],
    electrical: ['كهرباء', 'Electrical'],
    ac: ['تكييف', 'Air conditioning'],
    appliance: ['أجهزة منزلية', 'Appliance'],
    other: ['أخرى', 'Other'],
  },
  priority: { low: ['منخفضة', 'Low'], normal: ['عادية', 'Normal'], urgent: ['عاجلة', 'Urgent'] },
  requestStatus: {
    open: ['مفتوح', 'Open'],
    in_progress: ['قيد التنفيذ', 'In progress'],
    resolved: ['تم الإصلاح', 'Resolved'],
    closed: ['مغلق', 'Closed'],
    cancelled: ['ملغى', 'Cancelled'],
  },
  documentType: {
    invoice: ['فاتورة', 'Invoice'],
    receipt_voucher: ['سند قبض', 'Receipt voucher'],
    payment_voucher: ['سند صرف', 'Payment voucher'],
  },
  offerStatus: {
    draft: ['مسودة', 'Draft'],
    sent: ['مُرسل', 'Sent'],
    accepted: ['مقبول', 'Accepted'],
    declined: ['مرفوض', 'Declined'],
    expired: ['منتهي الصلاحية', 'Expired'],
  },
};

export const inLanguage = ([arabic, english], locale) => (locale === 'ar' ? arabic : english);

export const label = (group, value, locale) => inLanguage(LABELS[group][value], locale);
