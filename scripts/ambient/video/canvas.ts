import { getSmoothStep, interpolateLinear } from '../math.ts';

export const WIDTH = 480;
export const HEIGHT = 400;

/** RGB values from 0 to 255, in row-major order. */
export type Canvas = Float32Array;
/** 0xRRGGBB. */
export type Color = number;
/** Draws the frame at phase, from 0 to 1. Phases 0 and 1 must give the same picture. */
export type Animation = (canvas: Canvas, phase: number) => void;

interface Glow {
  x: number;
  y: number;
  radiusX: number;
  radiusY?: number;
  /** Horizontal offset per row, which slants the ellipse. */
  shear?: number;
  /** The fraction of the radius that has full opacity. */
  hardness?: number;
  color: Color;
  opacity: number;
}

export function combineAnimations(animations: Animation[]): Animation {
  return (canvas, phase) => {
    for (const drawFrame of animations) {
      drawFrame(canvas, phase);
    }
  };
}

export function blendPixel(
  canvas: Canvas,
  x: number,
  y: number,
  color: Color,
  opacity: number,
): void {
  for (let channelIndex = 0; channelIndex < 3; channelIndex++) {
    const index = 3 * (y * WIDTH + x) + channelIndex;
    const value = (color >> (16 - 8 * channelIndex)) & 0xff;
    canvas[index] = interpolateLinear(canvas[index] ?? 0, value, opacity);
  }
}

/** Draws an ellipse with a soft edge, at subpixel precision. */
export function drawGlow(canvas: Canvas, glow: Glow): void {
  const { radiusX, radiusY = radiusX, shear = 0, hardness = 0, color, opacity } = glow;
  const endY = Math.min(HEIGHT, glow.y + radiusY);
  for (let y = Math.max(0, Math.ceil(glow.y - radiusY)); y < endY; y++) {
    const centerX = glow.x + shear * (y - glow.y);
    const endX = Math.min(WIDTH, centerX + radiusX);
    for (let x = Math.max(0, Math.ceil(centerX - radiusX)); x < endX; x++) {
      const distance = Math.sqrt(((x - centerX) / radiusX) ** 2 + ((y - glow.y) / radiusY) ** 2);
      blendPixel(canvas, x, y, color, opacity * (1 - getSmoothStep(hardness, 1, distance)));
    }
  }
}
