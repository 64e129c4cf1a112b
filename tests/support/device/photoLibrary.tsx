export { createMemoryPhotoLibrary as createTestPhotoLibrary } from '../../../dev/standIns/memoryPhotoLibrary';
