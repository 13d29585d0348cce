// Steps that the tests of leases share. `a` is a tenancy.
import { newPhone } from './client.js';
import { LEASE_A } from './tenancy.js';

export const change = (a, body) => a.landlord.call('PATCH', `/leases/${a.lease.id}`, body);

export const addLease = (a, startDate, endDate) =>
  a.landlord.call('POST', '/leases', {
    ...LEASE_A,
    unitId: a.unit.id,
    tenantPhone: newPhone(),
    frequency: 'monthly',
    lastPeriod: 'full',
    startDate,
    endDate,
  });

export const idsOf = (rows) => rows.map(({ id }) => id);

export const newestTitle = async (person) => (await person.list('/notifications'))[0].title;

export const kindsOf = async (person) =>
  (await person.list('/notifications')).map(({ kind }) => kind);
