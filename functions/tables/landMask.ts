import { geoEquirectangular, geoPath } from 'd3-geo';
import { readFileSync } from 'node:fs';
import sharp from 'sharp';
import { feature } from 'topojson-client';
import type { Topology } from 'topojson-specification';

import { LAND_MASK } from '../src/geo/tableFormat';

/** About the 12 nautical miles of territorial waters, so that a boat trip keeps its country. */
const COASTAL_MARGIN_CELLS = 2;

export async function buildLandMask(): Promise<Uint8Array> {
  const { width, height } = LAND_MASK;
  const topology: Topology = JSON.parse(
    readFileSync(require.resolve('world-atlas/land-50m.json'), 'utf8'),
  );
  const projection = geoEquirectangular().fitSize([width, height], { type: 'Sphere' });
  const outline = geoPath(projection).digits(1)(feature(topology, topology.objects.land));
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
