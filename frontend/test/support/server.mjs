import { startServer } from '../../../backend/test/support/server.js';

const server = await startServer({ standIn: true });
process.once('disconnect', () => server.close());
process.send(server.url);
