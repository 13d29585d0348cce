const GROUPS = ['overdue', 'pending_review', 'unpaid', 'paid', 'cancelled'];

export const groupOf = ({ overdue, status }) => (overdue ? 'overdue' : status);

/** A schedule's installments with what needs attention first, each group still by due date. */
export const inGroups = (installments) =>
  GROUPS.flatMap((group) => installments.filter((installment) => groupOf(installment) === group));
