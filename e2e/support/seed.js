// Makes records through the real API, for the browser journeys and the app's screen tests.
import { randomInt } from 'node:crypto';
import axios from 'axios';
import { addDays, todayInRiyadh } from '../../rules/dates.js';
import { termEnd } from '../../rules/schedule.js';

export const CODE = '123456';

const BLANK_PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAADAAAABACAMAAABr/gR0AAAAA1BMVEX///+nxBvIAAAAGklEQVRIx+3BgQAAAADDoPlTX+EAVQEAAHwGDEAAAXa3CGkAAAAASUVORK5CYII=',
  'base64',
);

/** Tests share a server, so each makes people of its own. */
export const newPhone = () => `+9665${randomInt(10_000_000, 100_000_000)}`;

function connect(baseURL, accessToken) {
  const headers = accessToken ? { Authorization: `Bearer ${accessToken}` } : {};
  const api = axios.create({ baseURL, headers, adapter: 'http', proxy: false });
  api.interceptors.response.use(
    (response) => response.data,
    ({ config, response, message }) => {
      throw new Error(
        `${config.method} ${config.url}: ${message} ${JSON.stringify(response?.data)}`,
      );
    },
  );
  return api;
}

export function createSeed(serverUrl) {
  /** `{user, phone, tokens, api}`. `api` is axios, resolving to the reply's body. */
  async function person(role, fullName, phone = newPhone()) {
    const nobody = connect(serverUrl);
    await nobody.post('/auth/otp/send', { phone });
    const { user, ...tokens } = await nobody.post('/auth/otp/verify', { phone, code: CODE });
    const api = connect(serverUrl, tokens.accessToken);
    return { user: user ?? (await api.post('/me', { fullName, role })), phone, tokens, api };
  }

  const landlord = ({ fullName = 'خالد العتيبي', phone } = {}) =>
    person('landlord', fullName, phone);
  const tenant = ({ fullName = 'سارة الحربي', phone } = {}) => person('tenant', fullName, phone);

  function unit(owner, fields) {
    const usual = { name: 'شقة 12', buildingName: 'برج النخيل', city: 'الرياض', type: 'apartment' };
    return owner.api.post('/units', { ...usual, ...fields });
  }

  /** 60,000 a year, paid quarterly. It began yesterday, so its first installment is overdue. */
  async function tenancy({ startDate = addDays(todayInRiyadh(), -1), ...fields } = {}) {
    const made = { landlord: await landlord(), tenant: await tenant() };
    made.unit = await unit(made.landlord);
    made.lease = await made.landlord.api.post('/leases', {
      unitId: made.unit.id,
      tenantPhone: made.tenant.phone,
      startDate,
      endDate: termEnd(startDate, 12),
      rentAmount: '60000',
      frequency: 'quarterly',
      ...fields,
    });
    const schedule = await made.tenant.api.get(`/installments?leaseId=${made.lease.id}`);
    return { ...made, installments: schedule.items };
  }

  // Encoded by hand, because FormData under jest is React Native's.
  async function upload(uploader, bytes = BLANK_PNG) {
    const head = '--part\r\nContent-Disposition: form-data; name="file"; filename="file"\r\n\r\n';
    const body = Buffer.concat([Buffer.from(head), bytes, Buffer.from('\r\n--part--\r\n')]);
    const headers = { 'Content-Type': 'multipart/form-data; boundary=part' };
    return (await uploader.api.post('/files', body, { headers })).path;
  }

  async function confirmation(payer, installment, fields = {}) {
    return payer.api.post('/confirmations', {
      installmentId: installment.id,
      amount: installment.amount,
      paidOn: todayInRiyadh(),
      method: 'bank_transfer',
      receiptPath: fields.receiptPath ?? (await upload(payer)),
      ...fields,
    });
  }

  return { landlord, tenant, unit, tenancy, upload, confirmation };
}
