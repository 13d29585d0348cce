import { randomUUID } from 'expo-crypto';

const FILES = '/files/';

export const fileUrl = (path) => `${FILES}${path}`;

/** The path in a file's URL, or null for a document that the server draws afresh. */
export const pathIn = (url) => (url.startsWith(FILES) ? url.slice(FILES.length) : null);

/** Stands for a file that is still on the phone. It has a path's form, so the schemas accept it. */
export const newLocalPath = () => `local-${randomUUID()}`;

export const isLocalPath = (path) => /^local-[\da-f-]{36}$/.test(path);
