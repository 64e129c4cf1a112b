/** SVG primitives. Each function returns markup. */

export const WIDTH = 1200;
export const HEIGHT = 900;

export function drawRect(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
  radius = 0,
): string {
  return `<rect x="${x}" y="${y}" width="${width}" height="${height}" rx="${radius}" fill="${fill}"/>`;
}

export function drawEllipse(
  x: number,
  y: number,
  radiusX: number,
  radiusY: number,
  fill: string,
): string {
  return `<ellipse cx="${x}" cy="${y}" rx="${radiusX}" ry="${radiusY}" fill="${fill}"/>`;
}

export function drawCircle(x: number, y: number, radius: number, fill: string): string {
  return drawEllipse(x, y, radius, radius, fill);
}

export function drawShape(path: string, fill: string): string {
  return `<path d="${path}" fill="${fill}"/>`;
}

export function drawLine(path: string, color: string, width: number, dashes = 'none'): string {
  return `<path d="${path}" fill="none" stroke="${color}" stroke-width="${width}" stroke-linecap="round" stroke-dasharray="${dashes}"/>`;
}

/** A rectangle with a semicircular top. `x` is its center and `y` its base. */
export function drawArch(
  x: number,
  y: number,
  width: number,
  height: number,
  fill: string,
): string {
  const radius = width / 2;
  return drawShape(
    `M${x - radius} ${y}v${radius - height}a${radius} ${radius} 0 0 1 ${width} 0V${y}Z`,
    fill,
  );
}

export function applyOpacity(opacity: number, ...shapes: string[]): string {
  return `<g opacity="${opacity}">${shapes.join('')}</g>`;
}

interface Transform {
  x?: number;
  y?: number;
  scale?: number;
  /** In degrees. */
  rotation?: number;
}

/** Moves the origin of `shapes` to `x`, `y`. */
export function applyTransform(
  { x = 0, y = 0, scale = 1, rotation = 0 }: Transform,
  ...shapes: string[]
): string {
  return `<g transform="translate(${x} ${y}) rotate(${rotation}) scale(${scale})">${shapes.join('')}</g>`;
}

export function repeatShape(count: number, draw: (index: number) => string): string {
  return Array.from({ length: count }, (_, index) => draw(index)).join('');
}

export function repeatInGrid(
  columnCount: number,
  rowCount: number,
  draw: (column: number, row: number) => string,
): string {
  return repeatShape(rowCount, (row) => repeatShape(columnCount, (column) => draw(column, row)));
}

/** Repeats shapes at equal angles around the origin. */
export function repeatRadially(count: number, draw: (index: number) => string): string {
  return repeatShape(count, (index) =>
    applyTransform({ rotation: (index * 360) / count }, draw(index)),
  );
}
