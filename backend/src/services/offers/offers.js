// Reading offers. They are their landlord's alone.
import { laterOf, todayInRiyadh } from '../../../../rules/dates.js';
import { offerPayments } from '../../../../rules/offer.js';
import { termEnd } from '../../../../rules/schedule.js';
import { daysUntil, leasesOverlap, offerStatus } from '../../../../rules/status.js';
import { filtered } from '../../database/filters.js';
import { mapPage, page } from '../../database/paging.js';
import { conflict, found } from '../../refusal.js';
import { unitOf } from '../common/access.js';
import { fieldsOf, isOutdated, redraw } from './offer-drawing.js';

const LAPSING = ['draft', 'sent'];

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
      'units.hiddenAt as unitHiddenAt',
      'files.source as pdfSource',
    ])
    .where('offers.landlordId', '=', user.id);

export const findOffer = async (context, id) =>
  found(await offersOf(context).where('offers.id', '=', id).executeTakeFirst());

const presentOffer = (row, today) => ({
  ...fieldsOf(row),
  id: row.id,
  unit: unitOf(row),
  unitDeleted: row.unitHiddenAt !== null,
  daysLeft: daysUntil(row.validUntil, today),
  status: offerStatus(row, today),
  editable: row.status === 'draft',
  pdfPath: row.pdfPath,
  pdfSource: row.pdfSource,
  leaseId: row.leaseId,
  createdAt: row.createdAt,
});

/** An accepted offer's lease, or else its own term. With no start date, that begins while it is valid. */
function timeHeldBy({ leaseId, offeredStart, createdAt, validUntil, durationMonths, ...lease }) {
  if (leaseId) return lease;
  return {
    startDate: offeredStart ?? todayInRiyadh(createdAt),
    endDate: termEnd(offeredStart ?? validUntil, durationMonths),
  };
}

/** Other accepted offers that hold the unit during the time of this one. */
async function countRivals({ db, today }, offer) {
  const accepted = await db
    .selectFrom('offers')
    .leftJoin('leases', 'leases.id', 'offers.leaseId')
    .select(['offers.leaseId', 'offers.startDate as offeredStart', 'validUntil', 'durationMonths'])
    .select(['offers.createdAt', 'leases.startDate', 'leases.endDate', 'leases.terminatedOn'])
    .where('offers.unitId', '=', offer.unitId)
    .where('offers.status', '=', 'accepted')
    .where('offers.id', '!=', offer.id)
    .execute();
  const start = laterOf(offer.startDate ?? today, today);
  const offered = { startDate: start, endDate: termEnd(start, offer.durationMonths) };
  return accepted.filter((other) => leasesOverlap(offered, timeHeldBy(other))).length;
}

export async function readOffer(context, id) {
  const offer = await findOffer(context, id);
  return {
    ...presentOffer(offer, context.today),
    installments: offerPayments(offer),
    otherAccepted: await countRivals(context, offer),
  };
}

/** Redraws a draft only when it is read, so that renaming a unit or an account stays quick. */
export async function openOffer(context, id) {
  const offer = await findOffer(context, id);
  if (isOutdated(context, offer)) await redraw(context, offer);
  return readOffer(context, id);
}

export async function listOffers(context, { unitId, status, ...paging }) {
  const { today } = context;
  const query = filtered(
    offersOf(context),
    ['offers.unitId', '=', unitId],
    status === 'expired' ? ['offers.status', 'in', LAPSING] : ['offers.status', '=', status],
    ['offers.validUntil', '<', status === 'expired' ? today : null],
    ['offers.validUntil', '>=', LAPSING.includes(status) ? today : null],
  );
  const readPage = () => page(query, { by: ['offers.id'], direction: 'desc' }, paging);
  const rows = await readPage();
  const outdated = rows.items.filter((offer) => isOutdated(context, offer));
  for (const offer of outdated) await redraw(context, offer);
  return mapPage(outdated.length > 0 ? await readPage() : rows, (row) => presentOffer(row, today));
}

/** A query: a unit's drafts and sent offers that haven't expired. */
export const liveOffersOf = ({ db, today }, unitId) =>
  db
    .selectFrom('offers')
    .where('unitId', '=', unitId)
    .where('status', 'in', LAPSING)
    .where('validUntil', '>=', today);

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
