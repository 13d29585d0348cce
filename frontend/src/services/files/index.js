export { prefetchFile } from './downloads';
export { fileUrl } from './paths';
export { shareFile } from './sharing';
