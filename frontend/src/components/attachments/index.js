export { AttachmentField } from './AttachmentField';
export { FilePreview } from './FilePreview';
export { FileThumbnail } from './FileThumbnail';
