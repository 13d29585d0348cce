// Less than the 30 seconds after which the command, and most supervisors, give up.
const GRACE_MS = 25_000;

/**
 * Makes `app.close()` wait for requests, not for connections. Node closes only those that are
 * between two requests at that moment, and waits for the rest until their clients leave.
 */
export function closeConnectionsWhenDone(app) {
  const requestsOn = new Map();
  let closing = false;

  function count(socket, change) {
    if (!requestsOn.has(socket)) return;
    requestsOn.set(socket, requestsOn.get(socket) + change);
    if (closing && requestsOn.get(socket) === 0) socket.destroySoon();
  }

  app.server.on('connection', (socket) => {
    requestsOn.set(socket, 0);
    socket.once('close', () => requestsOn.delete(socket));
  });
  app.server.prependListener('request', ({ socket }, response) => {
    count(socket, 1);
    response.once('close', () => count(socket, -1));
  });
  app.addHook('preClose', async () => {
    closing = true;
    for (const socket of requestsOn.keys()) count(socket, 0);
    setTimeout(() => app.server.closeAllConnections(), GRACE_MS).unref();
  });
}
