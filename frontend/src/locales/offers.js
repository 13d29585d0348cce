export const ar = {
  title: 'عروض الإيجار',
  offerTitle: 'تفاصيل العرض',
  newTitle: 'عرض جديد',
};

export const en = {
  title: 'Rental offers',
  offerTitle: 'Offer',
  newTitle: 'New offer',
};
