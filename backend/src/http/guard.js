// Who is calling, how often, and whether that is enough for the route.
import ipaddr from 'ipaddr.js';
import { HOUR, MINUTE } from '../../../rules/dates.js';
import { forbidden, Refusal } from '../refusal.js';
import { identify } from '../services/accounts/sessions.js';

// Many phones share one address on a mobile network, so this is well above the limits per number.
const CODES_PER_ADDRESS = { max: 100, timeWindow: HOUR };

// Some proxies add the caller's port, which is new for each connection.
const withoutPort = (hop) => hop.trim().replace(/^\[(.+)\](?::\d+)?$|^([\d.]+):\d+$/, '$1$2');

/** Where a request comes from. One IPv6 subscriber has a whole /64, so that counts as one. */
function networkOf(request) {
  const { headers } = request.raw;
  // Mended in place, since `request.ip` follows the header only through hops that it can read.
  headers['x-forwarded-for'] &&= headers['x-forwarded-for'].split(',').map(withoutPort).join();
  if (!ipaddr.isValid(request.ip)) return request.ip;
  const address = ipaddr.process(request.ip);
  return address.kind() === 'ipv6' ? address.parts.slice(0, 4).join(':') : address.toString();
}

function limiter(app, options) {
  const count = app.createRateLimit({ cache: 50_000, keyGenerator: networkOf, ...options });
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
    keyGenerator: (request) => request.caller.session?.userId ?? networkOf(request),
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
