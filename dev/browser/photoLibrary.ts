// SCAFFOLD (photoImport)
import type { PhotoLibrary } from '@/device/photoLibrary';

export const browserPhotoLibrary: PhotoLibrary = {};
