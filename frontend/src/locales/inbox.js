export const ar = {
  title: 'الإشعارات',
  unread: 'غير مقروء',
  markAllRead: 'تحديد الكل كمقروء',
  empty: 'لا توجد إشعارات',
  emptyHint: 'تظهر هنا تذكيرات الدفعات وقرارات السداد وتحديثات الصيانة.',
  channel: 'الدفعات والصيانة',
  denied: 'إشعارات الجهاز متوقفة',
  deniedHint: 'لن تصلك تنبيهات على الجهاز، وستجدها كلها في صفحة الإشعارات.',
  openSettings: 'فتح الإعدادات',
};

export const en = {
  title: 'Notifications',
  unread: 'Unread',
  markAllRead: 'Mark all read',
  empty: 'No notifications',
  emptyHint: 'Rent reminders, payment decisions and maintenance updates appear here.',
  channel: 'Rent and maintenance',
  denied: 'Notifications are off',
  deniedHint: 'This device won’t alert you. You can still find everything under the bell.',
  openSettings: 'Open settings',
};
