const { fork } = require('node:child_process');

// In a process of its own, because jest would compile the server as it does the app.
module.exports = async () => {
  const server = fork(require.resolve('./server.mjs'), { execArgv: [] });
  globalThis.testServer = server;
  process.env.TEST_SERVER_URL = await new Promise((resolve, reject) => {
    server.once('message', resolve);
    server.once('exit', () => reject(new Error('The test server did not start')));
  });
};
