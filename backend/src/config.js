import { resolve } from 'node:path';
import proxyAddr from '@fastify/proxy-addr';
import * as z from 'zod';

/** A fault that the operator can mend, shown without a stack trace. */
export class OperatorError extends Error {}

const parsedWith = (parse, message) =>
  z.string().transform((text, context) => {
    try {
      return parse(text);
    } catch {
      context.addIssue({ code: 'custom', message });
      return z.NEVER;
    }
  });

const commaList = z.string().transform((text) => text.split(',').map((item) => item.trim()));

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address' });

const proxy = z.string().superRefine((address, context) => {
  try {
    // A bare number would pass for an address, where a count of hops was meant.
    proxyAddr.compile(/^\d+$/.test(address) ? '' : address);
  } catch {
    context.addIssue(
      `"${address}" is not an IP address, a CIDR range, loopback, linklocal or uniquelocal`,
    );
  }
});

const settings = z.object({
  HOST: z.string().default('127.0.0.1'),
  PORT: z.coerce.number().int().min(0).max(65535).default(3000),
  DATA_DIR: z.string().default('./data'),
  DATABASE_URL: z
    .string()
    .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
    .optional(),
  SMS_URL: webAddress.optional(),
  SMS_METHOD: z
    .string()
    .toUpperCase()
    .pipe(z.enum(['GET', 'POST', 'PUT']))
    .default('POST'),
  SMS_HEADERS: parsedWith(
    (text) => new Headers(JSON.parse(text)),
    'must be a JSON object of headers',
  ).optional(),
  SMS_BODY: z.string().default('{"to":"{to}","text":"{text}"}'),
  SMS_SUCCESS: parsedWith((text) => new RegExp(text), 'must be a regular expression').optional(),
  SMS_NEW_NUMBERS_PER_HOUR: z.coerce.number().int().min(0).optional(),
  RATE_LIMIT: z.coerce.number().int().min(0).default(600),
  TRUST_PROXY: commaList.pipe(z.array(proxy)).default(['loopback']),
  CORS_ORIGINS: commaList.default([]),
  PRIVACY_URL: webAddress.optional(),
  LOG_LEVEL: z.enum(['silent', 'error', 'warn', 'info']).default('warn'),
  NODE_ENV: z.string().optional(),
});

export function readConfig(env) {
  const result = settings.safeParse(
    Object.fromEntries(Object.entries(env).filter(([, value]) => value)),
  );
  if (!result.success) {
    const faults = result.error.issues.map(({ path, message }) => `${path[0]}: ${message}`);
    throw new OperatorError(faults.join('\n'));
  }
  const { data } = result;
  return {
    host: data.HOST,
    port: data.PORT,
    dataDir: resolve(data.DATA_DIR),
    databaseUrl: data.DATABASE_URL,
    smsGateway: data.SMS_URL && {
      url: data.SMS_URL,
      method: data.SMS_METHOD,
      headers: data.SMS_HEADERS,
      body: data.SMS_BODY,
      success: data.SMS_SUCCESS,
    },
    newNumbersPerHour: data.SMS_NEW_NUMBERS_PER_HOUR ?? (data.RATE_LIMIT === 0 ? 0 : 200),
    rateLimit: data.RATE_LIMIT,
    trustProxy: data.TRUST_PROXY,
    corsOrigins: data.CORS_ORIGINS,
    privacyUrl: data.PRIVACY_URL,
    logLevel: data.LOG_LEVEL,
    production: data.NODE_ENV === 'production',
  };
}
