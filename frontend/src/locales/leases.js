export const ar = {
  contractTitle: 'تفاصيل العقد',
  contractsTitle: 'العقود',
  newTitle: 'عقد جديد',
  terminateTitle: 'إنهاء العقد',
};

export const en = {
  contractTitle: 'Contract',
  contractsTitle: 'Contracts',
  newTitle: 'New lease',
  terminateTitle: 'Terminate lease',
};
