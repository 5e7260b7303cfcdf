export interface Point {
  x: number;
  y: number;
}

/** One byte a pixel, row by row. */
export interface GreyImage {
  data: Uint8Array;
  width: number;
  height: number;
}

/** A run of print. `angle` is its reading direction in radians, clockwise from the right. */
export interface TextBox {
  centre: Point;
  angle: number;
  length: number;
  thickness: number;
}

export function rotate({ x, y }: Point, angle: number): Point {
  const [cos, sin] = [Math.cos(angle), Math.sin(angle)];
  return { x: x * cos - y * sin, y: x * sin + y * cos };
}

/** The point `along` the reading direction and `down` across it, from the box's centre. */
export function pointIn({ centre, angle }: TextBox, along: number, down: number): Point {
  const offset = rotate({ x: along, y: down }, angle);
  return { x: centre.x + offset.x, y: centre.y + offset.y };
}

/** Clockwise from the top left, as the text reads. */
export function cornersOf(box: TextBox): [Point, Point, Point, Point] {
  const [along, down] = [box.length / 2, box.thickness / 2];
  return [
    pointIn(box, -along, -down),
    pointIn(box, along, -down),
    pointIn(box, along, down),
    pointIn(box, -along, down),
  ];
}

/** The same rectangle, read along whichever of its four directions is nearest to `direction`. */
export function facing(box: TextBox, direction: number): TextBox {
  const quarters = Math.round((direction - box.angle) / (Math.PI / 2));
  const angle = box.angle + (quarters * Math.PI) / 2;
  return quarters % 2 === 0
    ? { ...box, angle }
    : { ...box, angle, length: box.thickness, thickness: box.length };
}

/** `box.angle` is reliable only at a high aspect ratio. */
export const isElongated = (box: TextBox) => box.length > 3 * box.thickness;

export const computeMedian = (values: readonly number[]): number =>
  Float64Array.from(values).sort()[Math.floor((values.length - 1) / 2)] ?? 0;

export const sum = (values: readonly number[]) => values.reduce((a, b) => a + b, 0);
