export interface Range {
  min: number;
  max: number;
}

/** Text ranges count Unicode code points after `normalizeText`. */
export const LIMITS = {
  roomName: { min: 1, max: 40 },
  choreText: { min: 3, max: 300 },
  planTitle: { min: 1, max: 60 },
  stepText: { min: 1, max: 200 },
  stepMinutes: { min: 1, max: 60 },
  checkInNote: { min: 0, max: 280 },
  reportComment: { min: 0, max: 1000 },
  stepCount: { min: 1, max: 15 },
} as const satisfies Record<string, Range>;

export function isInRange(value: number, range: Range): boolean {
  return value >= range.min && value <= range.max;
}

export function assertInRange(name: string, value: number, range: Range): void {
  if (!isInRange(value, range)) {
    throw new RangeError(`${name} must be ${range.min}-${range.max}, got ${value}`);
  }
}
