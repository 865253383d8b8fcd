export const letters = {
  title: 'Letters',
  emptyTitle: 'My pen is ready',
  emptyMessage: 'Finish one chore, however small, and I’ll write to you about it.',
  emptyAction: 'Pick a small chore',
  unread: 'Unread',
  arrived: 'A letter from Tuft',
  signature: 'Tuft',
  weekCounts: { 2: 'two weeks', 4: 'four weeks', 8: 'eight weeks' },
};
