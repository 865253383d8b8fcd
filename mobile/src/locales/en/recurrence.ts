export const recurrence = {
  title: 'Repeat this plan?',
  message: 'Tuft will suggest it again, counting from when you last did it. Nothing piles up.',
  add: 'Repeat',
  none: 'Never',
  options: { 1: 'Daily', 3: 'Every few days', 7: 'Weekly', 30: 'Monthly' },
  labels: {
    1: 'Repeats daily',
    3: 'Repeats every few days',
    7: 'Repeats weekly',
    30: 'Repeats monthly',
  },
  inlineLabels: {
    1: 'repeats daily',
    3: 'repeats every few days',
    7: 'repeats weekly',
    30: 'repeats monthly',
  },
};
