import { startServer } from '../../../backend/test/support/server.js';

const server = await startServer({
  demo: true,
  env: { PRIVACY_URL: 'https://example.com/privacy' },
});
// A cold jest cache can block a worker for longer than an idle connection is kept.
server.app.server.keepAliveTimeout = 0;
process.once('disconnect', () => server.close());
process.send(server.url);
