export const sessionStart = {
  conflictTitle: 'You’re partway through something',
  conflictMessage: '%{title} is waiting at step %{stepNumber} of %{stepCount}.',
  resume: 'Pick up where I left off',
  replace: 'Quit it and start this one',
};
