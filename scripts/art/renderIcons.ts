import path from 'node:path';

import type { Element } from '@xmldom/xmldom';
import sharp, { type Sharp } from 'sharp';

import { IMAGE_DIRECTORY } from './output.ts';
import { listPaintedPoints, measureBounds, rasterizeSvg } from './raster.ts';
import { getViewBox, listPaths, readSvg, replacePaths, selectGroups, type Bounds } from './svg.ts';

const ICON_SIZE = 1024;
const NOTIFICATION_ICON_SIZE = 96;
/** Android launchers keep a 66 dp circle of the 108 dp canvas under every mask. */
const SAFE_ZONE_RATIO = 66 / 108;
/** Above 1 because no mask applies, so the art may reach into the corners. */
const NOTIFICATION_ICON_RATIO = 1.1;
/** Eyes, mouth and nose. */
const CUTOUT_FILLS = ['#1B2260', '#F2668B'];

/** Returns a square around the art, in which its enclosing circle spans `diameterRatio`. */
async function getEnclosingSquare(svg: Element, diameterRatio: number): Promise<Bounds> {
  const bounds = await measureBounds(svg);
  const centerX = bounds.x + bounds.width / 2;
  const centerY = bounds.y + bounds.height / 2;
  const points = await listPaintedPoints(svg);
  const radius = Math.max(...points.map(({ x, y }) => Math.hypot(x - centerX, y - centerY))) + 2;
  const side = (2 * radius) / diameterRatio;
  return { x: centerX - side / 2, y: centerY - side / 2, width: side, height: side };
}

function rasterizeSquare(svg: Element, size: number, bounds = getViewBox(svg)): Sharp {
  return rasterizeSvg(svg, size / bounds.width, bounds);
}

/** Android reads only the alpha channel of these icons, so the face is cut out of the head. */
async function renderSilhouette(svg: Element, size: number, bounds: Bounds): Promise<Sharp> {
  const cutoutPaths = listPaths(selectGroups(svg, ['face'])).filter(({ fill }) =>
    CUTOUT_FILLS.includes(fill),
  );
  const head = await rasterizeSquare(svg, size, bounds).toBuffer();
  const cutout = await rasterizeSquare(replacePaths(svg, cutoutPaths), size, bounds).toBuffer();
  return sharp({
    create: { width: size, height: size, channels: 4, background: 'white' },
  }).composite([
    { input: head, blend: 'dest-in' },
    { input: cutout, blend: 'dest-out' },
  ]);
}

export async function renderIcons(): Promise<void> {
  const head = readSvg('companion/mood/4');
  const adaptiveBounds = await getEnclosingSquare(head, SAFE_ZONE_RATIO);
  const notificationBounds = await getEnclosingSquare(head, NOTIFICATION_ICON_RATIO);

  const images = {
    // App Store Connect rejects an icon that has an alpha channel.
    icon: rasterizeSquare(readSvg('companion/app-icon'), ICON_SIZE).removeAlpha(),
    'adaptive-icon': rasterizeSquare(head, ICON_SIZE, adaptiveBounds),
    'adaptive-icon-monochrome': await renderSilhouette(head, ICON_SIZE, adaptiveBounds),
    'notification-icon': await renderSilhouette(head, NOTIFICATION_ICON_SIZE, notificationBounds),
    splash: rasterizeSquare(readSvg('companion/wave'), ICON_SIZE),
  };
  for (const [name, image] of Object.entries(images)) {
    await image.png({ compressionLevel: 9 }).toFile(path.join(IMAGE_DIRECTORY, `${name}.png`));
  }
}
