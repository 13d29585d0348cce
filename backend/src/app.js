import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import Fastify, { LogController } from 'fastify';
import { MINUTE } from '../../rules/dates.js';
import { limits } from '../../rules/limits.js';
import { acceptJson } from './http/bodies.js';
import { closeConnectionsWhenDone } from './http/closing.js';
import { replyWithError } from './http/errors.js';
import { mountRoutes } from './http/mount.js';
import { describeRoutes } from './http/openapi.js';
import { addSecurityHeaders } from './http/security.js';
import { acceptUploads } from './http/uploads.js';
import { serveWebApp } from './http/web.js';
import { Refusal } from './refusal.js';
import { routes } from './routes/index.js';

/**
 * Builds the server from its parts, without listening:
 * `{config, database, files, workshop, clock, sendSms, demo?, logStream?}`.
 */
export async function buildApp(parts) {
  const { config } = parts;
  const app = Fastify({
    logger: { level: config.logLevel, stream: parts.logStream },
    // A request's address can hold a searched phone number.
    logController: new LogController({ disableRequestLogging: true }),
    trustProxy: config.trustProxy,
    bodyLimit: limits.bodyBytes,
    // Long enough for a full-size upload on a weak signal.
    requestTimeout: 15 * MINUTE,
    frameworkErrors: replyWithError,
  });
  closeConnectionsWhenDone(app);
  app.setErrorHandler(replyWithError);
  app.setNotFoundHandler((request, reply) =>
    replyWithError(new Refusal(404, 'not_found'), request, reply),
  );

  await addSecurityHeaders(app, config);
  await describeRoutes(app);
  await app.register(async (api) => {
    await api.register(rateLimit, { global: false });
    await api.register(compress, {
      encodings: ['gzip'],
      threshold: 4096,
      zlibOptions: { level: 1 },
      // A page of rows is compressed in less time than it takes to hand it to another thread.
      syncThreshold: 128 * 1024,
      globalDecompression: false,
    });
    acceptJson(api);
    await acceptUploads(api, parts);
    mountRoutes(api, routes, { ...parts, log: app.log });
  });
  await serveWebApp(app);
  return app;
}
