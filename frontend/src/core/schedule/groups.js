const GROUPS = [
  { name: 'overdue', tone: 'red', icon: 'alert-circle-outline' },
  { name: 'pending_review', tone: 'amber', icon: 'timer-sand' },
  { name: 'unpaid', tone: 'blue', icon: 'calendar-clock-outline' },
  { name: 'paid', tone: 'green', icon: 'check-circle-outline' },
  { name: 'cancelled', tone: 'gray', icon: 'cancel' },
];

const groupOf = ({ overdue, status }) => (overdue ? 'overdue' : status);

/** A schedule as flat rows for a virtualised list: each group's heading, then its installments. */
export const groupedRows = (installments) =>
  GROUPS.flatMap((group) => {
    const rows = installments
      .filter((installment) => groupOf(installment) === group.name)
      .map((installment) => ({ id: installment.id, group, installment }));
    return rows.length > 0 ? [{ id: group.name, group, count: rows.length }, ...rows] : [];
  });
