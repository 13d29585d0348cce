export { PhotoView as PhotoViewer } from './PhotoView';
