// Where each screen is: /app/tenant/leases/ID in a browser, and the same after rental-lease:// on a
// phone. No route of the API starts with /app.
import { getPathFromState, getStateFromPath } from '@react-navigation/native';
import { DOCUMENT_TYPES } from 'rental-lease-management/rules/enums';

const TABS = {
  tenant: {
    TenantHome: 'home',
    Contracts: 'leases',
    Pay: 'pay',
    Maintenance: 'requests',
    Profile: 'profile',
  },
  landlord: {
    LandlordHome: 'home',
    Units: 'units',
    ReviewQueue: 'review',
    Documents: 'documents',
    Profile: 'profile',
  },
};

// The viewer has no address: a link must not choose what the app downloads.
const SHARED = {
  Inbox: 'inbox',
  Contract: 'leases/:id',
  Schedule: 'leases/:leaseId/schedule',
  Statement: 'leases/:leaseId/statement',
  LeaseDocuments: 'leases/:leaseId/documents',
  Installments: 'installments',
  Installment: 'installments/:id',
  Payment: 'payments/:id',
  Request: 'requests/:id',
  Document: 'documents/:id',
  ChangeNumber: 'profile/number',
};

export const ADDRESSES = {
  tenant: {
    ...TABS.tenant,
    ...SHARED,
    ConfirmPayment: 'installments/:id/confirm',
    NewRequest: 'new-request',
    OpenRequests: 'open-requests',
  },
  landlord: {
    ...TABS.landlord,
    ...SHARED,
    Review: 'review/:id',
    Arrears: 'arrears',
    Collected: 'collected',
    RecordPayment: 'installments/:id/record',
    Unit: 'units/:id',
    UnitEditor: 'unit-editor',
    Contracts: 'leases',
    EndingLeases: 'ending-leases',
    LeaseEditor: 'lease-editor',
    TableEditor: 'leases/:leaseId/table',
    TerminateLease: 'leases/:id/terminate',
    Requests: 'requests',
    DocumentEditor: 'document-editor',
    DocumentsExport: 'export',
    Offers: 'offers',
    Offer: 'offers/:id',
    OfferEditor: 'offer-editor',
    PayTo: 'profile/pay-to',
  },
};

const CONFIGS = {
  tenant: { screens: ADDRESSES.tenant },
  landlord: { screens: ADDRESSES.landlord },
};

/** Whether the screen is a tab for either role. */
export const isTab = (name) => name in TABS.tenant || name in TABS.landlord;

function shapeOf(name) {
  if (name === 'from' || name === 'to') return /^\d{4}-(0[1-9]|1[0-2])-(0[1-9]|[12]\d|3[01])$/;
  return name === 'type' ? new RegExp(`^(${DOCUMENT_TYPES.join('|')})$`) : /^[\w,-]{1,80}$/;
}

// Ids, dates and choices. Nothing that a user typed goes into an address, and nothing that could
// change the path of a request comes out of one.
const isPlain = ([name, value]) =>
  name !== 'q' && (value === true || typeof value === 'string') && shapeOf(name).test(value);

/** The address of `{role, name, params}`, if that screen has one. */
export function addressOf({ role, name, params = {} }) {
  if (!ADDRESSES[role]?.[name]) return null;
  const plain = Object.fromEntries(Object.entries(params).filter(isPlain));
  return `/app/${role}${getPathFromState({ routes: [{ name, params: plain }] }, CONFIGS[role])}`;
}

// A chat app may add a query or a fragment of its own.
const LINK = /^(?:[\w-]+:\/)?\/+app\/(tenant|landlord)(\/[\w/-]*(?:\?[^#]*)?)(?:#|$)/;

/** The `{role, name, params}` that a link or a path names, or null. */
export function placeOf(link) {
  const [, role, path] = link?.match(LINK) ?? [];
  const route = role && getStateFromPath(path, CONFIGS[role])?.routes[0];
  if (!route) return null;
  const given = Object.entries(route.params ?? {});
  const inPath = ([name]) => ADDRESSES[role][route.name].includes(`:${name}`);
  if (!given.filter(inPath).every(isPlain)) return null;
  const params = given.filter(isPlain).map(([name, value]) => [name, value === 'true' || value]);
  return { role, name: route.name, params: params.length ? Object.fromEntries(params) : undefined };
}

/** The navigator's state for a place, with Home beneath it for Back. */
export function stateOf({ role, name, params }) {
  const route = { name, params };
  if (name in TABS[role]) return { routes: [{ name: 'Tabs', state: { routes: [route] } }] };
  return { index: 1, routes: [{ name: 'Tabs' }, route] };
}

/** The address of the topmost screen that has one. */
export function addressOfState(state, role) {
  const routes = state.routes.map((route) => route.state?.routes[route.state.index ?? 0] ?? route);
  const addresses = routes.map(({ name, params }) => addressOf({ role, name, params }));
  return addresses.findLast(Boolean) ?? `/app/${role}/home`;
}
