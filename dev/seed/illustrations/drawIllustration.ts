import { ILLUSTRATIONS, type Illustration, type PictureFileName } from './catalog';
import { DAY_PALETTES, NIGHT_PALETTES } from './palettes';
import { createRandom } from './random';
import { HEIGHT, WIDTH } from './shapes';

/** Returns an SVG document. */
export function drawIllustration(fileName: PictureFileName): string {
  const { drawScene, isNight = false }: Illustration = ILLUSTRATIONS[fileName];
  const palettes = isNight ? NIGHT_PALETTES : DAY_PALETTES;
  // Entries that share a scene are adjacent in the catalog, so they get different palettes.
  const palette = palettes[Object.keys(ILLUSTRATIONS).indexOf(fileName) % palettes.length];
  const layers = drawScene({ palette, random: createRandom(fileName), isNight });
  return `<svg xmlns="http://www.w3.org/2000/svg" width="${WIDTH}" height="${HEIGHT}">${layers.join('')}</svg>`;
}
