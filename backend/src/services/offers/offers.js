// Reading offers. They are their landlord's alone.
import { offerSchedule } from '../../../../rules/schedule.js';
import { daysUntil, offerStatus } from '../../../../rules/status.js';
import { countOf, filtered } from '../../database/filters.js';
import { mapPage, page } from '../../database/paging.js';
import { conflict, found } from '../../refusal.js';
import { unitOf } from '../common/access.js';

const offersOf = ({ db, user }) =>
  db
    .selectFrom('offers')
    .innerJoin('units', 'units.id', 'offers.unitId')
    .innerJoin('files', 'files.id', 'offers.pdfPath')
    .selectAll('offers')
    .select([
      'units.name as unitName',
      'units.buildingName',
      'units.city',
      'units.type as unitType',
      'files.source as pdfSource',
    ])
    .where('offers.landlordId', '=', user.id);

export const findOffer = async (context, id) =>
  found(await offersOf(context).where('offers.id', '=', id).executeTakeFirst());

function presentOffer(row, today) {
  row.unit = unitOf(row);
  row.daysLeft = daysUntil(row.validUntil, today);
  row.editable = row.status === 'draft';
  row.status = offerStatus(row, today);
  return row;
}

export async function readOffer(context, id) {
  const offer = await findOffer(context, id);
  const accepted = context.db
    .selectFrom('offers')
    .where('unitId', '=', offer.unitId)
    .where('status', '=', 'accepted')
    .where('id', '!=', id);
  const { count: otherAccepted } = await countOf(accepted).executeTakeFirst();
  return {
    ...presentOffer(offer, context.today),
    installments: offerSchedule(offer),
    otherAccepted,
  };
}

const LAPSING = ['draft', 'sent'];

export async function listOffers(context, { unitId, status, ...paging }) {
  const { today } = context;
  const query = filtered(
    offersOf(context),
    ['offers.unitId', '=', unitId],
    status === 'expired' ? ['offers.status', 'in', LAPSING] : ['offers.status', '=', status],
    ['offers.validUntil', '<', status === 'expired' ? today : null],
    ['offers.validUntil', '>=', LAPSING.includes(status) ? today : null],
  );
  const rows = await page(query, { by: ['offers.id'], direction: 'desc' }, paging);
  return mapPage(rows, (offer) => presentOffer(offer, today));
}

export async function linkOfferToLease(context, offerId, lease) {
  const offer = await findOffer(context, offerId);
  if (offer.status !== 'accepted' || offer.leaseId || offer.unitId !== lease.unitId)
    throw conflict('offer_not_leasable');
  await context.db
    .updateTable('offers')
    .set({ leaseId: lease.id })
    .where('id', '=', offerId)
    .execute();
}
