export const BEATS_PER_BAR = 4;

/** Pitches are MIDI note numbers; 60 is middle C. */
interface Bar {
  /** Arpeggiated from the bass upward. */
  chord: number[];
  melody: [beat: number, pitch: number][];
}

const F_MAJOR = [53, 60, 65, 69];
const A_MINOR = [45, 57, 60, 64];
const B_FLAT_MAJOR = [46, 58, 62, 65];
const C_MAJOR = [48, 55, 64, 67];
const C_SUSPENDED = [48, 55, 62, 65];
const D_MINOR = [50, 57, 62, 65];
const G_MINOR = [55, 58, 62, 65];

/** Three eight-bar phrases in F major. The last bar is a dominant that resolves to the first. */
// prettier-ignore
export const SCORE: Bar[] = [
  { chord: F_MAJOR, melody: [[0, 72], [3, 74]] },
  { chord: A_MINOR, melody: [[0, 72], [2, 69]] },
  { chord: B_FLAT_MAJOR, melody: [[0, 74], [2, 77], [3, 74]] },
  { chord: F_MAJOR, melody: [[0, 72]] },
  { chord: D_MINOR, melody: [[0, 69], [2, 72], [3, 74]] },
  { chord: B_FLAT_MAJOR, melody: [[0, 77], [2, 74]] },
  { chord: G_MINOR, melody: [[0, 74], [2, 70]] },
  { chord: C_SUSPENDED, melody: [[0, 72], [3, 67]] },

  { chord: D_MINOR, melody: [[0, 77], [3, 79]] },
  { chord: B_FLAT_MAJOR, melody: [[0, 77], [2, 74]] },
  { chord: F_MAJOR, melody: [[0, 72], [2, 77], [3, 81]] },
  { chord: C_MAJOR, melody: [[0, 79]] },
  { chord: D_MINOR, melody: [[0, 77], [2, 74]] },
  { chord: A_MINOR, melody: [[0, 76], [2, 72], [3, 69]] },
  { chord: B_FLAT_MAJOR, melody: [[0, 74], [3, 72]] },
  { chord: C_MAJOR, melody: [[0, 72]] },

  { chord: B_FLAT_MAJOR, melody: [[2, 72], [3, 74]] },
  { chord: F_MAJOR, melody: [[0, 77], [2, 72]] },
  { chord: G_MINOR, melody: [[0, 70], [3, 74]] },
  { chord: D_MINOR, melody: [[0, 69]] },
  { chord: B_FLAT_MAJOR, melody: [[0, 74], [2, 77], [3, 74]] },
  { chord: A_MINOR, melody: [[0, 72], [2, 69]] },
  { chord: G_MINOR, melody: [[0, 70], [2, 74]] },
  { chord: C_SUSPENDED, melody: [[0, 67]] },
];
