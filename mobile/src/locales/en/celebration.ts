export const celebration = {
  title: 'You did it',
  result: '%{steps} in %{minutes}',
  minutes: { one: '1 minute', other: '%{count} minutes' },
  roomLabel: '%{name}, sparkling',
  streak: { one: 'Week 1 of your streak', other: '%{count} weeks in a row' },
  bestYet: 'Your best yet',
  best: 'Best: %{count} weeks',
  goHome: 'See my home',
};
