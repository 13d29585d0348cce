export { storePhoto } from './photo.js';

// A large PNG needs the memory that this decoder would take.
export const inspectHeic = async (bytes) => (await import('./heic.js')).inspect(bytes);
