export const checkIn = {
  title: 'How are you today?',
  prompt: 'Check in with Tuft',
  savedTitles: {
    1: 'Feeling drained today',
    2: 'Feeling low today',
    3: 'Feeling okay today',
    4: 'Feeling good today',
    5: 'Feeling great today',
  },
  savedPrompt: 'Checked in, tap to change',
  moodLabel: 'Mood',
  moods: { 1: 'Drained', 2: 'Low', 3: 'Okay', 4: 'Good', 5: 'Great' },
  moodPrompt: 'Pick the closest face. There’s no wrong answer.',
  moodRequired: 'Tap a face first, then I can save it.',
  noteLabel: 'Note',
  notePlaceholder: 'Add a note, if you like',
  noteCounter: '%{length} of %{max}',
};
