import accounts from './calls/accounts.js';
import documents from './calls/documents.js';
import home from './calls/home.js';
import leases from './calls/leases.js';
import payments from './calls/payments.js';
import service from './calls/server.js';
import { makePdf } from './sample-files.js';
import { newTenancy, OFFER, UNIT } from './tenancy.js';

/**
 * A tenancy with one of each record, and a valid call of each route on it, as
 * `{path, body, by, otherParty}`. `by` makes it succeed; `otherParty` is the status that the other
 * side of the lease gets instead. `own` marks a route that only ever reaches the caller's own data.
 */
export async function everyRoute(server) {
  const a = await newTenancy(server);
  const { landlord, tenant, unit, lease } = a;
  const spare = await newTenancy(server, { landlord, tenant });
  const emptyUnit = await landlord.post('/units', UNIT);
  const [paid, waiting, request] = [
    await a.record(1, '15000'),
    await a.submit(2, '15000'),
    await a.openRequest(),
  ];
  const offer = await landlord.post('/offers', { ...OFFER, unitId: unit.id });
  const [notice] = await landlord.list('/notifications');
  const upload = new FormData();
  upload.append('file', new Blob([makePdf()]), 'a.pdf');

  const open = (body) => ({ open: true, body });
  const own = (body) => ({ own: true, by: landlord, body });
  const shared = (path, body) => ({ path, body, by: tenant, otherParty: body ? 201 : 200 });
  const only = (by, otherParty) => (path, body) => ({ path, body, by, otherParty });
  const [landlordsMove, tenantsMove, landlordsRecord] = [
    only(landlord, 403),
    only(tenant, 403),
    only(landlord, 404),
  ];

  const scene = {
    server,
    a,
    landlord,
    tenant,
    unit,
    lease,
    spare,
    emptyUnit,
    paid,
    waiting,
    request,
    offer,
    notice,
    upload,
    open,
    own,
    shared,
    only,
    landlordsMove,
    tenantsMove,
    landlordsRecord,
  };
  const calls = {};
  for (const callsOn of [accounts, documents, home, leases, payments, service])
    Object.assign(calls, await callsOn(scene));
  return { a, offer, waiting, paid, calls };
}
