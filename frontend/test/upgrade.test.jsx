// The files in frozen/ are what version 0.1.1 left on a phone, with <NAMES> for ids and tokens.
// Never edit them to make a test pass.
import AsyncStorage from '@react-native-async-storage/async-storage';
import { screen, waitFor } from '@testing-library/react-native';
import { File, Paths } from 'expo-file-system';
import { t } from '../src/locales';
import landlordsPhone from './frozen/0.1.1-landlord.json';
import tenantsPhone from './frozen/0.1.1-tenant.json';
import { secureItems } from './native/secureStore';
import { goOffline, goOnline, goTo, openApp, press, seed, type } from './support/app';
import { makePhoto } from './support/phoneFiles';

/** Starts today's app on that phone, offline, with the records that it names on the server. */
async function upgrade(phone) {
  const tenancy = await seed.tenancy({ startDate: '2025-01-01', endDate: '2025-12-31' });
  const person = tenancy[phone.storage.user.activeRole];
  const names = {
    USER: person.user.id,
    PHONE: person.phone,
    ACCESS: person.tokens.accessToken,
    REFRESH: person.tokens.refreshToken,
    TENANT_DIGITS: tenancy.tenant.phone.slice(4),
    UNIT: tenancy.unit.id,
    LEASE: tenancy.lease.id,
    INSTALLMENT: tenancy.installments[0].id,
  };
  const asStored = (value) =>
    (typeof value === 'string' ? value : JSON.stringify(value)).replace(
      /<([A-Z_]+)>/g,
      (_, name) => names[name],
    );
  secureItems.set('tokens', asStored(phone.keychain.tokens));
  await AsyncStorage.multiSet(Object.entries(phone.storage).map((entry) => entry.map(asStored)));
  for (const path of phone.files) {
    const file = new File(Paths.document, path);
    file.parentDirectory.create({ idempotent: true });
    file.write(await makePhoto());
  }

  await goOffline();
  await openApp();
  await screen.findByRole('tab', { name: 'حسابي' });
  return { ...tenancy, api: person.api };
}

/** Opens a form, sends its draft untouched, and waits until `list` has a record like `saved`. */
async function sendDraft({ screen: name, params, button, list, saved }) {
  await goTo(name, params);
  await screen.findByText(t('common.draftRestored'));
  await press(t(button));
  await waitFor(async () =>
    expect((await list()).items).toContainEqual(expect.objectContaining(saved)),
  );
  await waitFor(() => expect(screen.queryByRole('button', { name: t(button) })).toBeNull());
}

test("a tenant's session and drafts from 0.1.1 open, and can be sent", async () => {
  const { api, installments } = await upgrade(tenantsPhone);
  await goOnline();
  await sendDraft({
    screen: 'ConfirmPayment',
    params: { id: installments[0].id },
    button: 'payments.send',
    list: () => api.get('/confirmations'),
    saved: {
      amount: '5000.00',
      paidOn: '2025-01-05',
      method: 'cash',
      receiptPath: expect.any(String),
    },
  });
  await sendDraft({
    screen: 'NewRequest',
    button: 'requests.send',
    list: () => api.get('/requests'),
    saved: { category: 'ac', description: 'المكيف لا يبرّد منذ يومين' },
  });
});

test("a landlord's session and drafts from 0.1.1 open, and can be sent", async () => {
  const { api, unit, lease } = await upgrade(landlordsPhone);
  await goOnline();
  await sendDraft({
    screen: 'UnitEditor',
    button: 'units.save',
    list: () => api.get('/units'),
    saved: { name: 'محل 3', buildingName: 'سوق العليا', city: 'جدة' },
  });
  await sendDraft({
    screen: 'LeaseEditor',
    params: { unitId: unit.id },
    button: 'leases.save',
    list: () => api.get('/leases'),
    saved: { tenantPhone: '+966500000222', endDate: '2040-12-31', rentAmount: '48000.00' },
  });
  await sendDraft({
    screen: 'LeaseEditor',
    params: { id: lease.id },
    button: 'leases.save',
    list: () => api.get('/leases'),
    saved: { id: lease.id, deposit: '500.00', rentAmount: '60000.00' },
  });
  await sendDraft({
    screen: 'DocumentEditor',
    button: 'documents.create',
    list: () => api.get('/documents'),
    saved: { type: 'invoice', amount: '750.00' },
  });
  await sendDraft({
    screen: 'OfferEditor',
    params: { unitId: unit.id },
    button: 'offers.save',
    list: () => api.get('/offers'),
    saved: { prospectName: 'نورة القحطاني', proposedRent: '52000.00', validUntil: '2040-01-01' },
  });
});

test("0.1.1's stored user, who has no details of where to pay, can give them", async () => {
  const { api } = await upgrade(landlordsPhone);
  await press('حسابي', 'tab');
  await press(/بيانات السداد/);
  await type('رقم الآيبان', 'SA03 8000 0000 6080 1016 7519');
  await goOnline();
  await press('حفظ');
  await waitFor(async () =>
    expect((await api.get('/me')).payTo.iban).toBe('SA0380000000608010167519'),
  );
});
