import { createRequire } from 'node:module';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod';
import { errorReply, fileBytes, noContent } from '../routes/common.js';
import { PDF } from '../services/common/files.js';
import { takesKey } from './mount.js';

const { version } = createRequire(import.meta.url)('../../../package.json');

const keyHeader = z.object({
  'Idempotency-Key': z
    .string()
    .optional()
    .describe('A repeat with the same key gets the first reply, and changes nothing'),
});

/** `POST /leases/:id/credit-moves` is postLeasesByIdCreditMoves. */
const operationIdOf = ({ method, url }) =>
  method.toLowerCase() +
  url.replaceAll(':', 'by-').replace(/\W(\w)/g, (_, letter) => letter.toUpperCase());

function successOf({ reply, status = 200, download, produces = [PDF] }) {
  if (!download) return reply ? { [status]: reply } : { 204: noContent };
  const content = Object.fromEntries(produces.map((type) => [type, { schema: download }]));
  return { 200: { description: 'The file', content } };
}

/** All that describes a route, besides the input schemas that Fastify already has. */
const descriptionOf = (route) => ({
  operationId: operationIdOf(route),
  summary: route.summary,
  tags: [route.tag],
  security: route.access === 'public' ? [] : [{ accessToken: [] }],
  ...(takesKey(route) && { headers: keyHeader }),
  ...(route.upload && { consumes: ['multipart/form-data'], body: z.object({ file: fileBytes }) }),
  response: { ...successOf(route), default: errorReply },
});

function transform(document) {
  const { apiRoute } = document.route.config ?? {};
  const schema = apiRoute ? { ...document.schema, ...descriptionOf(apiRoute) } : { hide: true };
  return jsonSchemaTransform({ ...document, schema });
}

/** Collects the routes that are added after it, for `app.swagger()`. */
export const describeRoutes = (app) =>
  app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Rental Lease Management', version },
      components: { securitySchemes: { accessToken: { type: 'http', scheme: 'bearer' } } },
    },
    transform,
  });
