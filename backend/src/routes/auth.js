import * as z from 'zod';
import { ROLES } from '../../../rules/enums.js';
import { codeAnswer, codeRequest } from '../../../rules/schemas/account.js';
import { refreshSession, signOut } from '../services/accounts/sessions.js';
import { sendCode, verifyCode } from '../services/accounts/sign-in.js';
import { count, text } from './common.js';
import { userReply } from './me.js';

const tokens = z.object({ accessToken: text, refreshToken: text });

export default [
  {
    method: 'GET',
    url: '/auth/options',
    access: 'public',
    summary: "The demo's sample accounts and code. A real server has none",
    reply: z.object({
      sampleAccounts: z.array(
        z.object({ phone: text, fullName: text, roles: z.array(z.enum(ROLES)) }),
      ),
      sampleCode: text.nullable(),
    }),
    handle: ({ demo }) => ({
      sampleAccounts: demo?.accounts ?? [],
      sampleCode: demo?.code ?? null,
    }),
  },
  {
    method: 'POST',
    url: '/auth/otp/send',
    access: 'public',
    sendsCode: true,
    summary: 'Send a sign-in code',
    body: codeRequest,
    reply: z.object({ resendAfter: count.describe('Seconds') }),
    handle: (context, { body }) => sendCode(context, body),
  },
  {
    method: 'POST',
    url: '/auth/otp/verify',
    access: 'public',
    summary: 'Sign in. The user is null when new. A wrong code is 422, the fifth 429',
    body: codeAnswer,
    reply: tokens.extend({ user: userReply.nullable() }),
    handle: (context, { body }) => verifyCode(context, body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    access: 'public',
    summary: 'Replace both tokens',
    body: z.object({ refreshToken: z.string() }),
    reply: tokens,
    handle: (context, { body }) => refreshSession(context, body),
  },
  {
    method: 'POST',
    url: '/auth/sign-out',
    access: 'session',
    summary: 'End this session',
    handle: (context) => signOut(context),
  },
];
