// The server's address is fixed when a phone app is built.
const serverUrlFor = ({ SERVER_URL }) =>
  SERVER_URL?.trim().replace(/\/+$/, '') || 'http://localhost:3000';

/** Phones refuse plain HTTP in a release, which could then only ever say Offline. */
function checkReleaseUrl(env) {
  if (/^https:\/\/[^\s/]+/.test(serverUrlFor(env))) return;
  throw new Error("A release needs SERVER_URL: the server's address, starting with https://.");
}

module.exports = { checkReleaseUrl, serverUrlFor };
