export const ar = {
  title: 'حسابي',
  editName: 'تعديل الاسم',
  account: 'الحساب',
  currentRole: 'صفتك الحالية: %{role}',
  switchTo: 'التبديل إلى %{role}',
  addRole: 'إضافة صفة %{role}',
  addRoleHint: 'تبقى بياناتك الحالية كما هي، ويمكنك التبديل بين الصفتين في أي وقت.',
  add: 'إضافة',
  language: 'اللغة',
  currentLanguage: 'العربية',
  signOut: 'تسجيل الخروج',
  signOutQuestion: 'هل تريد تسجيل الخروج؟',
  signOutHint: 'ستُحذف من هذا الجهاز المسودات والملفات المحفوظة، وتبقى سجلاتك في حسابك.',
};

export const en = {
  title: 'Profile',
  editName: 'Edit name',
  account: 'Account',
  currentRole: 'Current role: %{role}',
  switchTo: 'Switch to %{role}',
  addRole: 'Add the %{role} role',
  addRoleHint: 'Your records stay as they are, and you can switch between the roles at any time.',
  add: 'Add',
  language: 'Language',
  currentLanguage: 'English',
  signOut: 'Sign out',
  signOutQuestion: 'Sign out?',
  signOutHint:
    'Drafts and saved files are removed from this device. Your records stay in your account.',
};
