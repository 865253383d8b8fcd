import { readdirSync } from 'node:fs';
import path from 'node:path';

import type { Element } from '@xmldom/xmldom';

import { writeModule, writeWebp } from './output.ts';
import { measureBounds, rasterizeSvg } from './raster.ts';
import { ART_DIRECTORY, listPaths, readSvg, replacePaths, selectGroups } from './svg.ts';
import type { Bounds, VectorPath } from './svg.ts';

const ROOM_SCALE = 6;
const HOUSE_SCALE = 3;
const SPARKLE_FILL = '#F9BC1C';

const STATE_GROUP_IDS = {
  1: ['base', 'sparkle'],
  2: ['base', 'clutter-2'],
  3: ['base', 'clutter-2', 'clutter-3'],
  4: ['base', 'clutter-2', 'clutter-3', 'clutter-4'],
  5: ['base', 'clutter-2', 'clutter-3', 'clutter-4', 'clutter-5'],
};

async function renderStates(sourceName: string): Promise<[string, Record<string, string>]> {
  const svg = readSvg(sourceName);
  const cellType = path.basename(sourceName);
  const images: Record<string, string> = {};
  for (const [state, groupIds] of Object.entries(STATE_GROUP_IDS)) {
    const image = rasterizeSvg(selectGroups(svg, groupIds), ROOM_SCALE);
    images[state] = await writeWebp(image, `rooms/${cellType}-${state}`);
  }
  return [cellType, images];
}

/** Splits the paths of one group into subpaths, so that each can be animated on its own. */
function extractShapes(
  svg: Element,
  groupId: string,
): Promise<(VectorPath & { bounds: Bounds })[]> {
  const subpaths = listPaths(selectGroups(svg, [groupId])).flatMap((vectorPath) =>
    vectorPath.d.split(/(?=M)/).map((d) => ({ ...vectorPath, d })),
  );
  return Promise.all(
    subpaths.map(async (subpath) => ({
      ...subpath,
      bounds: await measureBounds(replacePaths(svg, [subpath])),
    })),
  );
}

export async function renderDollhouse(): Promise<void> {
  const roomNames = readdirSync(path.join(ART_DIRECTORY, 'rooms'))
    .sort()
    .map((fileName) => `rooms/${path.parse(fileName).name}`);
  const cellImages = await Promise.all(
    [...roomNames, 'house/empty', 'house/stairwell'].map(renderStates),
  );

  const roof = readSvg('house/roof');
  const emptyRoof = selectGroups(roof, ['roof', 'attic-window']);
  const occupiedRoof = selectGroups(roof, ['roof', 'attic-companion', 'attic-window']);
  const particles = await extractShapes(readSvg('companion/celebrating'), 'effects');

  await writeModule('dollhouse', {
    CELL_IMAGES: Object.fromEntries(cellImages),
    HOUSE_IMAGES: {
      roof: await writeWebp(rasterizeSvg(emptyRoof, HOUSE_SCALE), 'house/roof'),
      roofWithCompanion: await writeWebp(
        rasterizeSvg(occupiedRoof, HOUSE_SCALE),
        'house/roof-with-companion',
      ),
      ground: await writeWebp(rasterizeSvg(readSvg('house/ground'), HOUSE_SCALE), 'house/ground'),
    },
    FRAME_PATHS: listPaths(readSvg('house/frame')),
    SMOKE_SHAPES: await extractShapes(roof, 'smoke'),
    SPARKLE_SHAPE: particles.find((shape) => shape.fill === SPARKLE_FILL),
    CONFETTI_SHAPES: particles,
  });
}
