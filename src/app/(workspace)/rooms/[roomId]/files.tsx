export { FilesScreen as default } from '../../../../features/files/browse/files-screen';
