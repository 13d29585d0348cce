import cors from '@fastify/cors';
import helmet from '@fastify/helmet';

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
  await app.register(helmet, { contentSecurityPolicy: { useDefaults: false, directives: POLICY } });
  if (corsOrigins.length > 0) {
    await app.register(cors, {
      origin: corsOrigins,
      methods: ['GET', 'HEAD', 'POST', 'PATCH', 'DELETE'],
    });
  }
}
