export { fileUrl } from './paths';
export { prefetchPreview, prefetchPreview as prefetchFile } from './prefetch';
export { shareFile } from './sharing';
