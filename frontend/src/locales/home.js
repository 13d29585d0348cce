export const ar = {
  title: 'الرئيسية',
};

export const en = {
  title: 'Home',
};
