import { geoEquirectangular, geoPath } from 'd3-geo';
import type { MultiPolygon } from 'geojson';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';

import { LAND_MASK } from '../src/geo/tableFormat';
import { listAtlasPolygons, type AtlasTopology } from './atlasPolygons';

/** About the 12 nautical miles of territorial waters, so that a boat trip keeps its country. */
const COASTAL_MARGIN_CELLS = 2;

function readLand(): MultiPolygon {
  const topology: AtlasTopology = JSON.parse(
    readFileSync(require.resolve('world-atlas/countries-10m.json'), 'utf8'),
  );
  return {
    type: 'MultiPolygon',
    coordinates: listAtlasPolygons(topology).map(({ coordinates }) => coordinates),
  };
}

export async function buildLandMask(): Promise<Uint8Array> {
  const { width, height } = LAND_MASK;
  // The outlines are denser than the cells, so resampling them would only cost time.
  const projection = geoEquirectangular().fitSize([width, height], { type: 'Sphere' }).precision(0);
  const outline = geoPath(projection).digits(1)(readLand());
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">
    <path d="${outline}" stroke="black" stroke-width="${2 * COASTAL_MARGIN_CELLS}" stroke-linejoin="round"/>
  </svg>`;
  const coverage = await sharp(Buffer.from(svg)).extractChannel('alpha').raw().toBuffer();
  const mask = new Uint8Array(coverage.length / 8);
  coverage.forEach((alpha, cellIndex) => {
    if (alpha > 0) mask[cellIndex >> 3] |= 1 << (cellIndex & 7);
  });
  return mask;
}
