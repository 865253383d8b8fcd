export const errors = {
  network: 'Couldn’t reach Tidytuft. Check your connection and try again.',
  timeout: 'That took too long. Try again in a moment.',
  server: 'Something went wrong on our side. Try again in a moment.',
  rateLimited: 'That’s a lot of tries. Take a short break and try again.',
  signInRequired: 'Sign in again to do this. Everything on your phone is safe.',
  saveFailed: 'That didn’t save. If your phone is full, free up a little space and try again.',
  crashTitle: 'Tuft tripped over something',
  crashMessage: 'Your rooms, plans and progress are safe.',
  crashAction: 'Back to the start',
  openFailedTitle: 'Couldn’t open your home',
  openFailedMessage:
    'Nothing is lost. If your phone is full, free up a little space. Updating the app may help too.',
  textTooShort: 'Use at least %{min} characters.',
  textTooLong: 'That’s %{length} characters. Trim it to %{max} or fewer.',
};
