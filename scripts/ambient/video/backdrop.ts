import { getSmoothStep, interpolateLinear, TAU } from '../math.ts';
import type { Random } from '../random.ts';
import { type Animation, blendPixel, type Color, drawGlow, HEIGHT, WIDTH } from './canvas.ts';

const BRUSH_STROKE_COUNT = 900;
const SWAY_MARGIN = 24;
const FADE_HEIGHT = 80;

interface SilhouetteOptions {
  color: Color;
  opacity: number;
  /** The row of the lobe centers at the left edge, the center and the right edge. */
  baseline: [left: number, center: number, right: number];
  lobeRadius: [minimum: number, maximum: number];
  /** Rows below the baseline at which the shape has faded out. */
  fadeDepth: number;
  /** Amplitude of the horizontal motion in pixels, at most SWAY_MARGIN. */
  sway: number;
}

/** A vertical gradient through colors, overlaid with translucent brush strokes in those colors. */
export function createSky(colors: Color[], random: Random): Animation {
  const sky = new Float32Array(3 * WIDTH * HEIGHT);
  const bandHeight = HEIGHT / (colors.length - 1);
  colors.forEach((color, colorIndex) => {
    for (let y = 0; y < HEIGHT; y++) {
      const opacity = Math.min(1, Math.max(0, y / bandHeight - colorIndex + 1));
      for (let x = 0; x < WIDTH; x++) {
        blendPixel(sky, x, y, color, opacity);
      }
    }
  });
  for (let strokeIndex = 0; strokeIndex < BRUSH_STROKE_COUNT; strokeIndex++) {
    const y = random(0, HEIGHT);
    drawGlow(sky, {
      x: random(0, WIDTH),
      y,
      radiusX: random(25, 80),
      radiusY: random(2, 8),
      shear: random(-6, 0),
      hardness: 0.6,
      color: colors[Math.round(y / bandHeight + random(-0.5, 0.5))] ?? 0,
      opacity: random(0.06, 0.2),
    });
  }
  return (canvas) => {
    canvas.set(sky);
  };
}

function getBaseline([left, center, right]: SilhouetteOptions['baseline'], x: number): number {
  const edgeFraction = getSmoothStep(0, WIDTH / 2, Math.abs(x - WIDTH / 2));
  return interpolateLinear(center, x < WIDTH / 2 ? left : right, edgeFraction);
}

/** Returns the top row of each column of a line of overlapping half-ellipses. */
function createOutline({ baseline, lobeRadius }: SilhouetteOptions, random: Random): number[] {
  const lobes: { x: number; y: number; radius: number }[] = [];
  for (let x = -3 * SWAY_MARGIN; x < WIDTH + 3 * SWAY_MARGIN;) {
    const radius = random(...lobeRadius);
    x += 0.72 * radius;
    lobes.push({ x, y: getBaseline(baseline, x), radius });
    x += 0.72 * radius;
  }
  return Array.from({ length: WIDTH + 2 * SWAY_MARGIN + 1 }, (_, columnIndex) => {
    const rows = lobes.map(({ x, y, radius }) => {
      const squaredHeight = radius ** 2 - (columnIndex - SWAY_MARGIN - x) ** 2;
      return squaredHeight > 0 ? y - 0.8 * Math.sqrt(squaredHeight) : HEIGHT;
    });
    return Math.min(...rows);
  });
}

/** A bank of clouds or trees. It sways instead of scrolling, so that a short loop stays slow. */
export function createSilhouette(options: SilhouetteOptions, random: Random): Animation {
  const { color, opacity, baseline, fadeDepth, sway } = options;
  const rows = createOutline(options, random);
  const phaseOffset = random(0, 1);
  return (canvas, phase) => {
    const offset = SWAY_MARGIN + sway * Math.sin(TAU * (phase + phaseOffset));
    for (let x = 0; x < WIDTH; x++) {
      const columnIndex = x + Math.floor(offset);
      const top = interpolateLinear(rows[columnIndex] ?? 0, rows[columnIndex + 1] ?? 0, offset % 1);
      const fadeEnd = getBaseline(baseline, x) + fadeDepth;
      for (let y = Math.max(0, Math.ceil(top)); y < Math.min(HEIGHT, fadeEnd); y++) {
        const coverage = getSmoothStep(0, 3, y - top) * getSmoothStep(0, FADE_HEIGHT, fadeEnd - y);
        blendPixel(canvas, x, y, color, opacity * coverage);
      }
    }
  };
}
