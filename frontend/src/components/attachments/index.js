export { AttachmentField } from './AttachmentField';
export { FileThumbnail } from './FileThumbnail';
export { FileView } from '../viewer/FileView';
