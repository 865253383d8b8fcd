export const backup = {
  title: 'Backup',
  upToDate: 'Everything is backed up',
  notStarted: 'Not backed up yet',
  waiting: { one: '1 change is waiting', other: '%{count} changes are waiting' },
  partial: 'Nearly everything is backed up',
  restoring: 'Bringing your home back',
  lastBackup: 'Last backup: %{time}',
  offline: 'It carries on when you’re online',
  backUpNow: 'Back up now',

  refused: { one: '1 item couldn’t be backed up', other: '%{count} items couldn’t be backed up' },
  refusedTitle: 'Not backed up',
  refusedHint: 'Still safe on this phone',
  refusedMore: 'And %{count} more',
  refusalReasons: { invalid: 'Our server didn’t accept it.', limit: 'Your backup is full.' },
  kinds: {
    room: 'Room',
    plan: 'Plan',
    session: 'Cleaning session',
    cleanedDate: 'Streak day',
    checkIn: 'Check-in',
    letter: 'Letter',
  },
  retry: 'Try again',

  export: 'Export my data',
  exportHint: 'Your backup and photos, in one ZIP file',

  signOutWarning: {
    one: '1 change isn’t backed up yet. It stays on this phone, and goes up when you sign in here again.',
    other:
      '%{count} changes aren’t backed up yet. They stay on this phone, and go up when you sign in here again.',
  },
  signOutAnyway: 'Sign out anyway',

  restoreSubtitle: 'Welcome back',
  restoreHint: 'Your rooms and streak are on their way.',
  restoreOfflineHint: 'It’s safe, and arrives when you’re online.',

  permissionTitle: 'Keep your reminder?',
  permissionMessage: 'Allow notifications on this phone, and Tuft will still say hello at %{time}.',
  permissionAllow: 'Allow notifications',
  permissionDecline: 'Not now',
};
