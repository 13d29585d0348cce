import { withoutInvisibles } from '../../../rules/typing.js';
import { signUp } from './client.js';

export const UNIT = {
  name: 'شقة 4',
  buildingName: 'عمارة النخيل',
  city: 'الرياض',
  type: 'apartment',
};

/** Four quarterly installments of 15,000.00. */
export const LEASE_A = {
  startDate: '2025-01-01',
  endDate: '2025-12-31',
  rentAmount: '60000',
  frequency: 'quarterly',
};

export const OFFER = {
  prospectName: 'خالد المطيري',
  proposedRent: '60000',
  frequency: 'quarterly',
  durationMonths: 12,
  validUntil: '2099-01-01',
};

export const REQUEST = { category: 'ac', description: 'المكيف لا يبرّد أبدًا', priority: 'normal' };

export const REFUND = { of: 'credit', paidOn: '2025-01-01', method: 'cash' };

export const REVERSAL = { status: 'reversed', reverseReason: 'سُجل خطأً' };

/** A landlord, a tenant, a unit and a lease, with the moves that tests make on them. */
export async function newTenancy(server, { landlord, tenant, ...terms } = {}) {
  landlord ??= await signUp(server, 'landlord');
  tenant ??= await signUp(server, 'tenant');
  const unit = await landlord.post('/units', UNIT);
  const lease = await landlord.post('/leases', {
    unitId: unit.id,
    tenantPhone: tenant.phone,
    ...LEASE_A,
    ...terms,
  });
  const schedule = () => landlord.list(`/installments?leaseId=${lease.id}`);
  const installments = await schedule();

  const paymentOf = (seq, amount, more) => ({
    installmentId: installments[seq - 1].id,
    amount,
    paidOn: '2025-01-01',
    method: 'bank_transfer',
    ...more,
  });
  let receiptPath;
  const receipt = async () => (receiptPath ??= await tenant.upload());
  const decide =
    (by, status) =>
    ({ id }, more) =>
      by.patch(`/confirmations/${id}`, { status, ...more });

  return {
    landlord,
    tenant,
    unit,
    lease,
    installments,
    schedule,
    paymentOf,
    receipt,
    submit: async (seq, amount, more) =>
      tenant.post(
        '/confirmations',
        paymentOf(seq, amount, { receiptPath: await receipt(), ...more }),
      ),
    record: (seq, amount, more) => landlord.post('/confirmations', paymentOf(seq, amount, more)),
    approve: decide(landlord, 'approved'),
    reject: (payment) =>
      decide(landlord, 'rejected')(payment, { rejectReason: 'الإيصال غير واضح' }),
    reverse: (payment) =>
      decide(landlord, 'reversed')(payment, { reverseReason: 'لم تصل الحوالة' }),
    withdraw: decide(tenant, 'withdrawn'),
    terminate: (terminatedOn) =>
      landlord.patch(`/leases/${lease.id}`, { status: 'terminated', terminatedOn }),
    openRequest: (more) => tenant.post('/requests', { ...REQUEST, unitId: unit.id, ...more }),
    refund: (amount, more) =>
      landlord.post(`/leases/${lease.id}/refunds`, { ...REFUND, amount, ...more }),
    moveCredit: (to, amount) =>
      landlord.post(`/leases/${lease.id}/credit-moves`, { toLeaseId: to.lease.id, amount }),
    statement: () => landlord.get(`/leases/${lease.id}/statement`),
    totals: async () => (await landlord.get(`/leases/${lease.id}`)).totals,
    /** Each installment as its status and balance. */
    states: async () => (await schedule()).map(({ status, balance }) => `${status} ${balance}`),
  };
}

/** Lease A, and a flat at 36,000 a year between the same two people. */
export async function twoTenancies(server, people) {
  const a = await newTenancy(server, people);
  const { landlord, tenant } = a;
  const flat = await newTenancy(server, { landlord, tenant, rentAmount: '36000' });
  await landlord.patch(`/units/${flat.unit.id}`, { name: 'Flat 9' });
  return { a, flat };
}

/** The fields that make a payment name several installments, each given as `[tenancy, seq]`. */
export const naming = (...rows) => ({
  installmentId: undefined,
  installmentIds: rows.map(([tenancy, seq]) => tenancy.installments[seq - 1].id),
});

/** A person's notices in English, newest first, without their direction marks. */
export async function noticesOf(person) {
  const { items } = await person.get('/notifications', undefined, { 'accept-language': 'en' });
  const plain = (text) => withoutInvisibles(text).replace(/\u00a0/g, ' ');
  return items.map((notice) => ({ ...notice, body: plain(notice.body) }));
}
