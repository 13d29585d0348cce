import { newPhone } from '../client.js';

export default ({ landlord, open, own }) => ({
  'GET /auth/options': open(),
  'POST /auth/otp/send': open({ phone: newPhone() }),
  'POST /auth/otp/verify': open({ phone: newPhone(), code: '000000' }),
  'POST /auth/refresh': open({ refreshToken: landlord.refreshToken }),
  'POST /auth/sign-out': own(),
  'POST /me': own({ fullName: 'سارة', role: 'tenant' }),
  'GET /me': own(),
  'PATCH /me': own({
    fullName: 'سارة',
    remindDaysBefore: 5,
    pushToken: 'token',
    locale: 'en',
    activeRole: 'landlord',
  }),
  'DELETE /me': own(),
});
