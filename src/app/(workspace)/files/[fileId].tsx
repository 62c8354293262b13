export { FilePreviewScreen as default } from '../../../features/files/preview/file-preview-screen';
