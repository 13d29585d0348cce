// Who is calling, how often, and whether that is enough for the route.
import { HOUR, MINUTE } from '../../../rules/dates.js';
import { forbidden, Refusal } from '../refusal.js';
import { identify } from '../services/accounts/sessions.js';

// Many phones share one address on a mobile network, so this is well above the limits per number.
const CODES_PER_ADDRESS = { max: 100, timeWindow: HOUR };

function limiter(app, options) {
  const count = app.createRateLimit({ cache: 50_000, ...options });
  return async (request) => {
    const { isExceeded, ttlInSeconds } = await count(request);
    if (isExceeded) throw new Refusal(429, 'too_many_requests', { retryAfter: ttlInSeconds });
  };
}

/**
 * Gives each route its onRequest hook. A route needs an account unless its `access` is 'session'
 * (signed in, profile not needed) or 'public'.
 */
export function createGuard(app, parts) {
  const { rateLimit } = parts.config;
  const limitCaller = limiter(app, {
    max: rateLimit,
    timeWindow: MINUTE,
    keyGenerator: (request) => request.caller.session?.userId ?? request.ip,
  });
  const limitCodes = limiter(app, CODES_PER_ADDRESS);

  return ({ access = 'account', sendsCode }) =>
    async (request) => {
      const token =
        access === 'public' ? null : /^Bearer +(\S+)$/i.exec(request.headers.authorization)?.[1];
      request.caller = token ? await identify(parts, token) : {};
      if (rateLimit > 0) await limitCaller(request);
      if (rateLimit > 0 && sendsCode && !parts.demo) await limitCodes(request);

      if (access !== 'public' && !request.caller.session) throw new Refusal(401, 'no_session');
      if (access === 'account' && !request.caller.user) throw forbidden('profile_needed');
    };
}
