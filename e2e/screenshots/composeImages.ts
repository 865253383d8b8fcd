import { existsSync } from 'node:fs';
import { mkdir, rm } from 'node:fs/promises';
import path from 'node:path';
import sharp, { type OverlayOptions, type Sharp } from 'sharp';
import { TOURS } from '../scenes/tours/index.ts';
import {
  getScreenshotPath,
  LARGE_PHONE,
  OUTPUT_DIRECTORY,
  ROOT_DIRECTORY,
  VARIANTS,
  type Variant,
} from './variants.ts';

const SHEET_DIRECTORY = path.join(OUTPUT_DIRECTORY, 'sheets');
const SHEET_COLUMN_COUNT = 4;
const SHEET_IMAGE_COUNT = 8;
const OVERVIEW_PATH = path.join(ROOT_DIRECTORY, 'docs/screenshots/overview.webp');
const OVERVIEW_SCREENSHOTS = [
  getScreenshotPath('home-5-rooms', 'large-light'),
  getScreenshotPath('plan-preview', 'large-light'),
  getScreenshotPath('session', 'large-light'),
  getScreenshotPath('celebration', 'large-light'),
  getScreenshotPath('progress', 'large-dark'),
];
const GAP = 24;
const BACKGROUND = '#C9CEE0';

type Size = { width: number; height: number };

/** Each cell is a stack of images that share their top left corner. */
function createGrid(cells: OverlayOptions[][], columnCount: number, cellSize: Size): Sharp {
  const getLeft = (column: number): number => GAP + column * (cellSize.width + GAP);
  const getTop = (row: number): number => GAP + row * (cellSize.height + GAP);
  const overlays = cells.flatMap((cell, index) =>
    cell.map((overlay) => ({
      ...overlay,
      left: getLeft(index % columnCount),
      top: getTop(Math.floor(index / columnCount)) + (overlay.top ?? 0),
    })),
  );
  const width = getLeft(columnCount);
  const height = getTop(Math.ceil(cells.length / columnCount));
  return sharp({ create: { width, height, channels: 3, background: BACKGROUND } }).composite(
    overlays,
  );
}

async function writeContactSheets({ name, viewport }: Variant): Promise<void> {
  const cells = Object.values(TOURS)
    .flatMap((tour) => Object.keys(tour))
    .filter((sceneName) => existsSync(getScreenshotPath(sceneName, name)))
    .map((sceneName) => [
      { input: getScreenshotPath(sceneName, name) },
      { input: { text: { text: sceneName, font: 'sans 16', rgba: true } }, top: -GAP + 6 },
    ]);
  for (let index = 0; index < cells.length; index += SHEET_IMAGE_COUNT) {
    const sheetNumber = String(index / SHEET_IMAGE_COUNT + 1).padStart(2, '0');
    await createGrid(
      cells.slice(index, index + SHEET_IMAGE_COUNT),
      SHEET_COLUMN_COUNT,
      viewport,
    ).toFile(path.join(SHEET_DIRECTORY, `${name}-${sheetNumber}.jpg`));
  }
}

async function writeOverview(): Promise<void> {
  const { width, height } = LARGE_PHONE.viewport;
  const cornerMask = Buffer.from(
    `<svg width="${width}" height="${height}"><rect width="100%" height="100%" rx="48"/></svg>`,
  );
  const cells = await Promise.all(
    OVERVIEW_SCREENSHOTS.map(async (screenshotPath) => [
      {
        input: await sharp(screenshotPath)
          .composite([{ input: cornerMask, blend: 'dest-in' }])
          .toBuffer(),
      },
    ]),
  );
  await mkdir(path.dirname(OVERVIEW_PATH), { recursive: true });
  await createGrid(cells, cells.length, LARGE_PHONE.viewport)
    .webp({ quality: 92, smartSubsample: true })
    .toFile(OVERVIEW_PATH);
}

/** Composes whatever screenshots exist, including those of earlier runs. */
export default async function composeImages(): Promise<void> {
  await rm(SHEET_DIRECTORY, { recursive: true, force: true });
  await mkdir(SHEET_DIRECTORY, { recursive: true });
  await Promise.all(VARIANTS.map(writeContactSheets));
  if (OVERVIEW_SCREENSHOTS.every(existsSync)) await writeOverview();
}
