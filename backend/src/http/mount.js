// Turns the route tables in routes/ into Fastify routes.
import * as z from 'zod';
import { checkInput } from '../../../rules/schemas/check.js';
import { found, parse } from '../refusal.js';
import { errorReply, noContent } from '../routes/common.js';
import { createContext } from '../services/common/context.js';
import { oncePerKey, StoredReply } from '../services/common/idempotency.js';
import { createGuard } from './guard.js';
import { localeOf } from './language.js';

function validatorCompiler({ schema, httpPart }) {
  // An address that can't be a record's is a missing record, not bad input.
  if (httpPart === 'params') return (params) => ({ value: found(checkInput(schema, params).data) });
  return (input) => ({ value: parse(schema, input ?? {}) });
}

function sendFile(reply, { bytes, contentType, fileName }) {
  if (fileName)
    reply.header('content-disposition', `inline; filename*=UTF-8''${encodeURIComponent(fileName)}`);
  return reply.type(contentType).send(bytes);
}

function handlerFor(route, parts) {
  // Only the fields that a reply's schema names ever leave the server.
  const replySchema = route.reply && z.compile(route.reply);
  const serialize = (result) => JSON.stringify(replySchema.parse(result));
  const takesKey = route.method === 'POST' && route.access !== 'public' && !route.upload;

  return async (request, reply) => {
    const key = takesKey && request.headers['idempotency-key'];
    const around = key
      ? oncePerKey({ key, request: [route.url, request.params, request.body], serialize })
      : undefined;
    const context = createContext(parts, { ...request.caller, locale: localeOf(request), around });
    const result = await route.handle(context, request);

    if (route.download) return sendFile(reply, result);
    if (!route.reply) return reply.status(204).send();
    return reply
      .status(route.status ?? 200)
      .type('application/json')
      .send(result instanceof StoredReply ? result.json : serialize(result));
  };
}

function schemaOf({
  summary,
  tag,
  access,
  params,
  query,
  body,
  reply,
  status = 200,
  upload,
  download,
}) {
  const parts = { params, querystring: query, body };
  return {
    ...Object.fromEntries(Object.entries(parts).filter(([, schema]) => schema)),
    summary,
    tags: [tag],
    security: access === 'public' ? [] : [{ accessToken: [] }],
    consumes: upload && ['multipart/form-data'],
    response: {
      ...(reply ? { [status]: reply } : { [download ? 200 : 204]: download ?? noContent }),
      default: errorReply,
    },
  };
}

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
      schema: schemaOf(route),
      onRequest: guardFor(route),
      handler: handlerFor(route, parts),
    });
  }
}
