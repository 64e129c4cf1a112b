// SCAFFOLD (photoImport)
import type { PhotoLibrary } from '@/device/photoLibrary';

export const phonePhotoLibrary: PhotoLibrary = {};
