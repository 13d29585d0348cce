export const ar = {
  title: 'الإشعارات',
};

export const en = {
  title: 'Notifications',
};
