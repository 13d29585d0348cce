import { existsSync } from 'node:fs';
import { fileURLToPath } from 'node:url';
import serveStatic from '@fastify/static';

const WEB_FOLDER = fileURLToPath(new URL('../../../web', import.meta.url));

// The bundler puts a hash of the content in these names, so they never change.
const HASHED_NAME = /[.-][\da-f]{32}[.@]/;

/** Serves the web build of the app at `/`, where there is one. */
export async function serveWebApp(app) {
  if (!existsSync(WEB_FOLDER)) return;
  await app.register(serveStatic, {
    root: WEB_FOLDER,
    preCompressed: true,
    dotfiles: 'ignore',
    cacheControl: false,
    setHeaders: (reply, path) =>
      reply.header(
        'cache-control',
        HASHED_NAME.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      ),
  });
  // The app's own screens, which it tells apart by itself.
  for (const url of ['/app', '/app/*']) app.get(url, (_, reply) => reply.sendFile('index.html'));
}
