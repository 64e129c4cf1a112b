import type { Coordinate } from '@wayleaf/domain';
import { geoMercator, geoPath } from 'd3-geo';

import { getCountryPolygons, MIN_OUTLINE_LNG_DELTA } from '@/components/geo/countryOutlines';
import {
  RADIANS_PER_DEGREE,
  toRingPath,
  toRoutePath,
  type Viewport,
} from '@/components/geo/projection';
import type { ThemeColors } from '@/constants/theme';

import { getVisibleLand } from './atlas';
import { drawStreets } from './streets';
import { getVisibleRegion } from './viewport';

interface MapContent {
  viewport: Viewport;
  colors: ThemeColors;
  route?: readonly Coordinate[];
  shadedCountryCodes?: readonly string[];
}

const CLIP_MARGIN = 4;
const SHADING_OPACITY = 0.55;

function createLandPath(viewport: Viewport): Path2D {
  const { center, scale, width, height } = viewport;
  const projection = geoMercator()
    .rotate([-center.lng, 0])
    .center([0, center.lat])
    .scale(scale / RADIANS_PER_DEGREE)
    .translate([width / 2, height / 2])
    .precision(0)
    .clipExtent([
      [-CLIP_MARGIN, -CLIP_MARGIN],
      [width + CLIP_MARGIN, height + CLIP_MARGIN],
    ]);
  const land = getVisibleLand(getVisibleRegion(viewport), scale);
  return new Path2D(geoPath(projection).digits(1)(land) ?? '');
}

export function drawMap(
  canvas: HTMLCanvasElement,
  { viewport, colors, route = [], shadedCountryCodes = [] }: MapContent,
): void {
  canvas.width = viewport.width * devicePixelRatio;
  canvas.height = viewport.height * devicePixelRatio;
  const context = canvas.getContext('2d')!;
  context.scale(devicePixelRatio, devicePixelRatio);
  context.lineJoin = 'round';
  context.lineCap = 'round';

  const land = createLandPath(viewport);
  context.fillStyle = colors.mapLand;
  context.fill(land);

  context.save();
  context.clip(land);
  drawStreets(context, viewport, colors);
  context.restore();

  if (viewport.width / viewport.scale >= MIN_OUTLINE_LNG_DELTA) {
    const rings = shadedCountryCodes.flatMap((code) => getCountryPolygons(code).flat());
    context.globalAlpha = SHADING_OPACITY;
    context.fillStyle = colors.brand;
    context.fill(new Path2D(rings.map((ring) => toRingPath(viewport, ring)).join('')), 'evenodd');
    context.globalAlpha = 1;
  }

  context.strokeStyle = colors.mapUnvisited;
  context.lineWidth = 0.75;
  context.stroke(land);

  context.strokeStyle = colors.primary;
  context.lineWidth = 3;
  context.stroke(new Path2D(toRoutePath(viewport, route)));
}
