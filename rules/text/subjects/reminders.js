function overdueInstallments(count) {
  if (count === 2) return 'دفعتان متأخرتان';
  const lastTwo = count % 100;
  return lastTwo >= 3 && lastTwo <= 10 ? '{count} دفعات متأخرة' : '{count} دفعة متأخرة';
}

export const notices = {
  due_soon: {
    kind: 'due_soon',
    title: ['اقترب موعد دفعة', 'An installment is due soon'],
    body: [
      'دفعة بمبلغ {amount} عن {unit}. تاريخ الاستحقاق: {dueDate}.',
      '{amount} for {unit}. Due date: {dueDate}.',
    ],
  },
  overdue: {
    kind: 'overdue',
    title: ['دفعة متأخرة', 'An installment is overdue'],
    body: [
      'دفعة بمبلغ {amount} عن {unit} مستحقة منذ {dueDate}.',
      '{amount} for {unit} has been due since {dueDate}.',
    ],
  },
  overdue_several: {
    kind: 'overdue',
    title: ['دفعات متأخرة', 'Installments are overdue'],
    body: ({ count }) => [
      `${overdueInstallments(count)} عن {unit} بمجموع {amount}، منذ {dueDate}.`,
      '{count} installments for {unit} are overdue, {amount} in all, since {dueDate}.',
    ],
  },
};

export const additions = {
  arrearsAmount: [
    'إجمالي المتأخر على العقد: {arrearsAmount}.',
    'Total overdue on this lease: {arrearsAmount}.',
  ],
};
