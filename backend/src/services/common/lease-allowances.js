/** What the lease's records still allow. */
export async function allowedChanges({ db }, lease) {
  const rowsOf = (table) => db.selectFrom(table).select('id').where('leaseId', '=', lease.id);
  // A payment for several leases has a part on each.
  const payments = db
    .selectFrom('paymentParts as part')
    .innerJoin('confirmations', 'confirmations.id', 'part.confirmationId')
    .select('part.id')
    .where('part.leaseId', '=', lease.id);
  const movedIn = db.selectFrom('outflows').select('id').where('toLeaseId', '=', lease.id);
  const everApproved = payments.where('status', 'in', ['approved', 'reversed']);
  const has = await db
    .selectNoFrom(({ exists }) => [
      exists(payments).as('payments'),
      exists(
        payments
          .where('status', 'in', ['under_review', 'approved'])
          .where(({ eb, or }) => or([eb('part.amount', '>', 0), eb('part.waived', '>', 0)])),
      ).as('money'),
      exists(everApproved).as('approvals'),
      exists(everApproved.where('tenantId', '=', lease.tenantId)).as('tenantApprovals'),
      exists(movedIn).as('moves'),
      exists(rowsOf('requests')).as('requests'),
      exists(rowsOf('documents')).as('documents'),
    ])
    .executeTakeFirst();
  return {
    canEditTerms: !has.money && !lease.terminatedOn,
    canChangeTenant: !has.tenantApprovals || !lease.tenantPhone,
    // Whoever gets the lease reads its history. With no number, its tenant lost the account or the number.
    needsSameTenant: Boolean(has.approvals || has.moves || has.documents || !lease.tenantPhone),
    canDelete: !has.payments && !has.moves && !has.requests && !has.documents,
    canDecline: !lease.shownTenantId,
  };
}
