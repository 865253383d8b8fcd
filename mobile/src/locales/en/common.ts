export const common = {
  back: 'Back',
  cancel: 'Cancel',
  close: 'Close',
  delete: 'Delete',
  moreOptions: 'More options',
  save: 'Save',
  start: 'Start',
  tryAgain: 'Try again',
  minutes: '%{count} min',
  steps: { one: '1 step', other: '%{count} steps' },
};
