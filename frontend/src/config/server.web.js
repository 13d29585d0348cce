// The server that serves the web build also serves its API. Only `npm run dev` parts them.
export const serverUrl = process.env.EXPO_PUBLIC_DEV_SERVER_URL ?? window.location.origin;
