import type { Element } from '@xmldom/xmldom';
import sharp, { type Sharp } from 'sharp';

import { getViewBox, serializeSvg, type Bounds } from './svg.ts';

export type Point = { x: number; y: number };

/** `scale` is in pixels per viewBox unit. */
export function rasterizeSvg(svg: Element, scale: number, bounds = getViewBox(svg)): Sharp {
  return sharp(serializeSvg(svg, scale, bounds));
}

/** Lists the 1 x 1 viewBox cells that `svg` paints. */
export async function listPaintedPoints(svg: Element): Promise<Point[]> {
  const { width } = getViewBox(svg);
  const alphaValues = await rasterizeSvg(svg, 1).extractChannel('alpha').raw().toBuffer();
  return [...alphaValues].flatMap((alpha, index) =>
    alpha === 0 ? [] : [{ x: index % width, y: Math.floor(index / width) }],
  );
}

/** Measures the painted region, with a 1-unit margin that keeps rotated edges antialiased. */
export async function measureBounds(svg: Element): Promise<Bounds> {
  const points = await listPaintedPoints(svg);
  const xValues = points.map((point) => point.x);
  const yValues = points.map((point) => point.y);
  const x = Math.min(...xValues) - 1;
  const y = Math.min(...yValues) - 1;
  return { x, y, width: Math.max(...xValues) + 2 - x, height: Math.max(...yValues) + 2 - y };
}
