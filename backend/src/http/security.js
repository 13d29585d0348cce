import cors from '@fastify/cors';
import helmet from 'helmet';

// Nothing loads from another host. React Native for the web needs inline styles, and pdf.js WebAssembly.
const POLICY = {
  defaultSrc: ["'self'"],
  scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
  styleSrc: ["'self'", "'unsafe-inline'"],
  imgSrc: ["'self'", 'blob:', 'data:'],
  connectSrc: ["'self'", 'blob:', 'data:'],
  workerSrc: ["'self'"],
  objectSrc: ["'none'"],
  baseUri: ["'none'"],
  formAction: ["'none'"],
  frameAncestors: ["'none'"],
};

export async function addSecurityHeaders(app, { corsOrigins }) {
  // Made once here, where Fastify's helmet plugin would make it for every request.
  const setHeaders = helmet({ contentSecurityPolicy: { useDefaults: false, directives: POLICY } });
  app.addHook('onRequest', (request, reply, done) => setHeaders(request.raw, reply.raw, done));
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    });
  }
}
