export { AttachmentField } from './AttachmentField';
export { FileThumbnail } from './FileThumbnail';
export { FileView } from '../../core/viewer/FileView';
