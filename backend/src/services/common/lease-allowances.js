/** What the lease's records still allow. */
export async function allowedChanges({ db }, lease) {
  const rowsOf = (table) => db.selectFrom(table).select('id').where('leaseId', '=', lease.id);
  const payments = rowsOf('confirmations');
  const everApproved = payments.where('status', 'in', ['approved', 'reversed']);
  const has = await db
    .selectNoFrom(({ exists }) => [
      exists(payments).as('payments'),
      exists(payments.where('status', 'in', ['under_review', 'approved'])).as('money'),
      exists(everApproved).as('approvals'),
      exists(everApproved.where('tenantId', '=', lease.tenantId)).as('tenantApprovals'),
      exists(rowsOf('requests')).as('requests'),
      exists(rowsOf('documents')).as('documents'),
    ])
    .executeTakeFirst();
  return {
    canEditTerms: !has.money && !lease.terminatedOn,
    canChangeTenant: !has.tenantApprovals || !lease.tenantPhone,
    // Whoever gets the lease reads its history. With no number, its tenant lost the account or the number.
    needsSameTenant: Boolean(has.approvals || has.documents || !lease.tenantPhone),
    canDelete: !has.payments && !has.requests && !has.documents,
    canDecline: !lease.shownTenantId,
  };
}
