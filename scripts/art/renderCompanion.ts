import pivotsByPose from '../../mobile/assets/art/companion/pivots.json' with { type: 'json' };
import { writeModule, writeWebp } from './output.ts';
import { measureBounds, rasterizeSvg } from './raster.ts';
import { listGroupIds, readSvg, selectGroups, type Bounds } from './svg.ts';

const LAYER_SCALE = 4;
const MOOD_SCALE = 2;
const MOODS = [1, 2, 3, 4, 5];
const BROOM_POSES = ['idle', 'wave', 'sweeping', 'celebrating'];

type Layer = { id: string; source: string; bounds: Bounds; pivot: number[] };
type PoseLayers = { background: Layer[]; figure: Layer[]; foreground: Layer[] };

async function renderPose(pose: string, pivots: Record<string, number[]>): Promise<PoseLayers> {
  const svg = readSvg(`companion/${pose}`);
  const layers: Layer[] = [];
  for (const id of listGroupIds(svg)) {
    const group = selectGroups(svg, [id]);
    const bounds = await measureBounds(group);
    const source = await writeWebp(
      rasterizeSvg(group, LAYER_SCALE, bounds),
      `companion/${pose}-${id}`,
    );
    const pivotId = id === 'prop' && BROOM_POSES.includes(pose) ? 'arm-left' : id;
    const center = [bounds.x + bounds.width / 2, bounds.y + bounds.height / 2];
    layers.push({ id, source, bounds, pivot: pivots[pivotId] ?? center });
  }

  // A prop painted between two body parts is held, so it belongs to the figure and moves with it.
  const figureStart = layers.findIndex((layer) => layer.id in pivots);
  const figureEnd = layers.findLastIndex((layer) => layer.id in pivots) + 1;
  return {
    background: layers.slice(0, figureStart),
    figure: layers.slice(figureStart, figureEnd),
    foreground: layers.slice(figureEnd),
  };
}

export async function renderCompanion(): Promise<void> {
  const poses: Record<string, PoseLayers & { pivot: number[] }> = {};
  for (const [pose, pivots] of Object.entries(pivotsByPose)) {
    poses[pose] = { pivot: pivots.body, ...(await renderPose(pose, pivots)) };
  }

  const moodImages: Record<number, string> = {};
  for (const mood of MOODS) {
    const image = rasterizeSvg(readSvg(`companion/mood/${mood}`), MOOD_SCALE);
    moodImages[mood] = await writeWebp(image, `moods/mood-${mood}`);
  }

  await writeModule('companion', { POSE_LAYERS: poses, MOOD_IMAGES: moodImages });
}
