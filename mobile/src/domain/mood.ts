/** From the lowest to the highest. */
export const MOODS = [1, 2, 3, 4, 5] as const;

export type Mood = (typeof MOODS)[number];
