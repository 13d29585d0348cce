export const errors = {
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
