// How an upgraded store's answers differ from the frozen ones, and which differences are meant.
import { withoutInvisibles } from '../../../rules/typing.js';

const TYPED_NAME = { tenantName: 'أبو فهد' };
const FREED = { status: 'cancelled', paid: '0.00', paidAt: null };

/** The new values, by the release that brought them. A record goes by its lease and its number. */
const MEANT = {
  '0.2.0': {
    // Rent paid for time after a termination pays the arrears, or else is credit.
    'leases prepaid': { 'totals.remaining': '0.00' },
    'installments prepaid 2': {
      status: 'paid',
      paid: '15000.00',
      balance: '0.00',
      paidAt: '2025-01-03',
      overdue: false,
      daysLate: 0,
      payable: false,
    },
    'installments prepaid 3': FREED,
    'confirmations prepaid 1': {
      'effects.reversal.reopens.0.seq': 2,
      'effects.reversal.reopens.0.dueDate': '2025-04-01',
    },
    'confirmations prepaid 3': {
      'installment.status': 'cancelled',
      'effects.reversal.reopens.length': 1,
    },
    'leases overpaid': { 'totals.waived': '0.00', 'totals.credit': '14000.00' },
    'installments overpaid 3': { ...FREED, waived: '0.00' },
    'confirmations overpaid 1': {
      'effects.reversal.credit': '14000.00',
      'effects.reversal.reopens.0.amount': '1000.00',
    },
    'confirmations overpaid 3': {
      'installment.status': 'cancelled',
      'effects.reversal.credit': '14000.00',
    },
    'confirmations overpaid 4': {
      'effects.keep.credit': '15000.00',
      'effects.waive.credit': '15000.00',
    },
    'home landlord': { overdueCount: 7, overdueAmount: '244900.00' },
    // Besides that, a deleted landlord's lease counts on no Home.
    'home tenant': {
      overdueCount: 4,
      overdueAmount: '120900.00',
      leaseCount: 9,
      nextDue: 'repriced 1',
    },
    // Surplus is used in the order in which it was accepted.
    'installments backdated 2': { paidAt: '2025-01-04' },
    // The name that the landlord typed comes first, except on a document that is already issued.
    'units mixed': { 'activeLease.tenantName': TYPED_NAME.tenantName },
    'leases mixed': TYPED_NAME,
    ...Object.fromEntries(
      [1, 3, 4].flatMap((seq) => [
        [`installments mixed ${seq}`, TYPED_NAME],
        [`confirmations mixed ${seq}`, TYPED_NAME],
      ]),
    ),
    // Besides that, a reversed payment shows no waiver.
    'installments mixed 2': { ...TYPED_NAME, 'attempts.1.waived': '0.00' },
    'confirmations mixed 2': { ...TYPED_NAME, waived: '0.00' },
    // An installment and its waiting payment show the same amount due.
    'installments surplus 2': { 'attempts.0.dueAmount': '10000.00' },
    // A pending lease's days count from its start.
    'leases upcoming': { daysLeft: 364 },
    // An earlier holder's request doesn't carry the next one's number.
    'requests mistyped': { tenantPhone: null },
  },
};

export const meantSince = (version) =>
  Object.assign(
    {},
    ...Object.keys(MEANT)
      .filter((release) => release.localeCompare(version, 'en', { numeric: true }) > 0)
      .map((release) => MEANT[release]),
  );

// Its figures, and what people typed, which stands between direction marks.
const factsOf = (text) => text.match(/\d+(?:[,.]\d+)*|(?<=\u2068)[^\u2069]+/g) ?? [];

/** A notice may be reworded as long as it keeps its facts, and a draft offer is drawn afresh. */
function comparable(answer, frozen) {
  if (frozen.event) {
    const kept = factsOf(frozen.body).filter((fact) =>
      withoutInvisibles(answer.body).includes(fact),
    );
    return { ...answer, title: Boolean(answer.title), body: kept.join() };
  }
  return frozen.pdfSource === 'drawn' && frozen.editable ? { ...answer, pdfPath: null } : answer;
}

/** In the form of `MEANT`. A field that the frozen answer didn't have is no change. */
export function changesBetween(frozen, answers, leases) {
  const leaseName = (id) => Object.keys(leases).find((name) => leases[name] === id);
  const nameOf = ({ id, leaseId, activeLease, installment, seq = installment?.seq }) =>
    [leaseName(leaseId ?? activeLease?.id ?? id) ?? id, seq].filter(Boolean).join(' ');

  function* differences(was, is, path) {
    if (!was || !is || typeof was !== 'object') {
      if (was !== is) yield [path.join('.'), is];
    } else if (was.id !== is.id && was.id) yield [path.join('.'), nameOf(is)];
    else if (was.length !== is.length) yield [[...path, 'length'].join('.'), is.length];
    else for (const key of Object.keys(was)) yield* differences(was[key], is[key], [...path, key]);
  }

  const changes = {};
  for (const [key, was] of Object.entries(frozen)) {
    const [person, kind] = key.split(/ ?\//);
    const record = `${kind} ${nameOf(was) || person}`;
    const is = answers[key] && comparable(answers[key], was);
    for (const [field, value] of differences(comparable(was, was), is, []))
      changes[record] = { ...changes[record], [field]: value };
  }
  return changes;
}
