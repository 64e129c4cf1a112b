export { copyMedia, removeMedia, signMediaDownloads, signMediaUpload } from './callables';
export { sweepMedia } from './sweep';
export { removeDeletedPhotoMedia } from './triggers';
