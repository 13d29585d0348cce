// Turns the route tables in routes/ into Fastify routes.
import * as z from 'zod';
import { checkInput } from '../../../rules/schemas/check.js';
import { found, parse } from '../refusal.js';
import { createContext } from '../services/common/context.js';
import { oncePerKey } from '../services/common/idempotency.js';
import { createGuard } from './guard.js';
import { localeOf } from './language.js';

function validatorCompiler({ schema, httpPart }) {
  // An address that can't be a record's is a missing record, not bad input.
  if (httpPart === 'params') return (params) => ({ value: found(checkInput(schema, params).data) });
  return (input) => ({ value: parse(schema, input ?? {}) });
}

function sendFile(reply, { bytes, size, contentType, fileName }) {
  if (size) reply.header('content-length', size);
  if (fileName)
    reply.header('content-disposition', `inline; filename*=UTF-8''${encodeURIComponent(fileName)}`);
  return reply.type(contentType).send(bytes);
}

/** Every write by someone signed in, but for a `keyless` route, which needs more than one transaction. */
export const takesKey = (route) =>
  route.method !== 'GET' && route.access !== 'public' && !route.upload && !route.keyless;

function handlerFor(route, parts) {
  // Only the fields that a reply's schema names ever leave the server.
  const replySchema = route.reply && z.compile(route.reply);
  const serialize = (result) => JSON.stringify(replySchema ? replySchema.parse(result) : null);

  return async (request, reply) => {
    const { caller, params, body } = request;
    const handle = (around) =>
      route.handle(createContext(parts, { ...caller, locale: localeOf(request), around }), request);
    if (route.download) return sendFile(reply, await handle());

    const key = takesKey(route) && request.headers['idempotency-key'];
    const { db } = parts.database;
    const json = key
      ? await oncePerKey(
          { db, userId: caller.session.userId, key, request: [route.url, params, body], serialize },
          handle,
        )
      : serialize(await handle());

    if (!route.reply) return reply.status(204).send();
    // As bytes, or Arabic text is encoded twice: to be measured, and to be compressed.
    return reply
      .status(route.status ?? 200)
      .type('application/json; charset=utf-8')
      .send(Buffer.from(json));
  };
}

const inputSchemasOf = ({ params, query, body }) =>
  Object.fromEntries(
    Object.entries({ params, querystring: query, body }).filter(([, schema]) => schema),
  );

export function mountRoutes(app, routes, parts) {
  const guardFor = createGuard(app, parts);
  app.decorateRequest('caller', null);
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(() => (payload) => JSON.stringify(payload));
  app.addHook(
    'onRequest',
    async (request, reply) => void reply.header('cache-control', 'no-store'),
  );
  for (const route of routes) {
    const { method, url } = route;
    app.route({
      method,
      url,
      schema: inputSchemasOf(route),
      config: { apiRoute: route },
      onRequest: guardFor(route),
      handler: handlerFor(route, parts),
    });
  }
}
