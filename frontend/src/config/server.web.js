// The server that serves the web build also serves its API.
export const serverUrl = window.location.origin;
