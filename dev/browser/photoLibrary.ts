import type { LibraryAccess } from '@/device/photoLibrary';

import { generateLibrary } from '../standIns/generatedLibrary';
import { createMemoryPhotoLibrary } from '../standIns/memoryPhotoLibrary';

function drawLandscape(hue: number): string {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="800" height="600">
    <rect width="800" height="600" fill="hsl(${hue} 70% 80%)"/>
    <circle cx="${200 + hue}" cy="180" r="70" fill="hsl(45 100% 90%)"/>
    <path d="M0 600V420L${120 + hue} 230 800 470V600Z" fill="hsl(${hue} 35% 52%)"/>
    <path d="M0 600V470Q${700 - hue} 370 800 520V600Z" fill="hsl(${hue} 40% 30%)"/>
  </svg>`;
  return `data:image/svg+xml;base64,${btoa(svg)}`;
}

const LANDSCAPE_URIS = [200, 20, 150, 330, 40, 260, 175].map(drawLandscape);

const memoryLibrary = createMemoryPhotoLibrary();

/** A browser has no photo library, so imports use the file picker unless one is generated. */
export const browserPhotoLibrary = {
  ...memoryLibrary,
  loadGeneratedLibrary(
    photoCount: number,
    access?: LibraryAccess,
    imageUris = LANDSCAPE_URIS,
  ): void {
    memoryLibrary.setLibrary(generateLibrary(photoCount, imageUris), access);
  },
};

// Opening the preview with `?libraryPhotos=2000` shows the library grid and "Find my trips".
const requestedCount = Number(new URLSearchParams(window.location.search).get('libraryPhotos'));
if (requestedCount > 0) browserPhotoLibrary.loadGeneratedLibrary(requestedCount, 'undetermined');
