import * as z from 'zod';
import { ROLES } from '../../../rules/enums.js';
import { codeRequest, signInAnswer } from '../../../rules/schemas/account.js';
import { sendCode } from '../services/accounts/code-sending.js';
import { refreshSession, revokeSession, signOut } from '../services/accounts/sessions.js';
import { verifyCode } from '../services/accounts/sign-in.js';
import { text } from './common.js';
import { codeSent, userReply } from './me.js';

const tokens = z.object({ accessToken: text, refreshToken: text });

export default [
  {
    method: 'GET',
    url: '/auth/options',
    access: 'public',
    summary: "The operator's privacy page. The demo also gives its sample accounts and code",
    reply: z.object({
      sampleAccounts: z.array(
        z.object({ phone: text, fullName: text, roles: z.array(z.enum(ROLES)) }),
      ),
      sampleCode: text.nullable(),
      privacyUrl: text.nullable(),
    }),
    handle: ({ demo, config }) => ({
      sampleAccounts: demo?.accounts ?? [],
      sampleCode: demo?.code ?? null,
      privacyUrl: config.privacyUrl ?? null,
    }),
  },
  {
    method: 'POST',
    url: '/auth/otp/send',
    access: 'public',
    sendsCode: true,
    summary: 'Send a sign-in code. Of the 429s, code_too_soon means that the last code still works',
    body: codeRequest,
    reply: codeSent,
    handle: (context, { body }) => sendCode(context, body),
  },
  {
    method: 'POST',
    url: '/auth/otp/verify',
    access: 'public',
    summary:
      'Sign in. The user is null when new. A wrong code is 422, the fifth 429. An account unused for 180 days is 409 name_needed, and the code stays good',
    body: signInAnswer,
    reply: tokens.extend({ user: userReply.nullable() }),
    handle: (context, { body }) => verifyCode(context, body),
  },
  {
    method: 'POST',
    url: '/auth/refresh',
    access: 'public',
    summary: 'Replace both tokens. The 401 is account_deleted once the account is gone',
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
  {
    method: 'POST',
    url: '/auth/revoke',
    access: 'public',
    summary: 'End a session whose tokens were already wiped, as after a sign-out made offline',
    body: z.object({
      refreshTokenHash: z
        .string()
        .regex(/^[0-9a-f]{64}$/)
        .describe('SHA-256 of its refresh token, in lower-case hex'),
    }),
    handle: (context, { body }) => revokeSession(context, body),
  },
];
