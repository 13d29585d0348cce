export const notices = {
  due_soon: {
    kind: 'due_soon',
    title: ['اقترب موعد دفعة', 'Rent is due soon'],
    body: [
      'دفعة بمبلغ {amount} عن {unit} تستحق في {dueDate}.',
      '{amount} for {unit} is due on {dueDate}.',
    ],
  },
  overdue: {
    kind: 'overdue',
    title: ['دفعة متأخرة', 'Rent is overdue'],
    body: [
      'دفعة بمبلغ {amount} عن {unit} مستحقة منذ {dueDate}.',
      '{amount} for {unit} has been due since {dueDate}.',
    ],
  },
};
