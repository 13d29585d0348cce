export { fileUrl } from './paths';
export { prefetchPreview } from './prefetch';
export { shareFile } from './sharing';
