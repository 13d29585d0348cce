import { newPhone } from '../client.js';

export default ({ landlord, open, own }) => ({
  'GET /auth/options': open(),
  'POST /auth/otp/send': open({ phone: newPhone() }),
  'POST /auth/otp/verify': open({ phone: newPhone(), code: '000000' }),
  'POST /auth/refresh': open({ refreshToken: landlord.refreshToken }),
  'POST /auth/sign-out': own(),
  'POST /auth/revoke': open({ refreshTokenHash: '0'.repeat(64) }),
  'POST /me/phone/send': own({ phone: newPhone() }),
  'POST /me/phone': own({ phone: newPhone(), code: '000000' }),
  'POST /me': own({ fullName: 'سارة', role: 'tenant' }),
  'GET /me': own(),
  'PATCH /me': own({
    fullName: 'سارة',
    remindDaysBefore: 5,
    pushToken: 'token',
    locale: 'en',
    activeRole: 'landlord',
    payTo: { iban: 'SA0380000000608010167519', note: 'حوالة' },
  }),
  'DELETE /me': own(),
});
