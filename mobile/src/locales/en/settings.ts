export const settings = {
  title: 'Settings',

  signedInAs: 'Signed in as',
  appleAccount: 'Your Apple account',
  quotaTitle: 'Plans used this month',
  quotaValue: '%{usedCount} of %{limit}',
  quotaReset: 'Resets %{date}',

  audioTitle: 'Sound while you clean',
  audioModes: { voice: 'Voice', ambient: 'Ambient', off: 'Off' },
  audioHints: {
    voice:
      'Tuft reads each step aloud. Your plan’s steps go to our speech server to make the voice.',
    ambient: 'Soft sound that mixes with your own audio.',
    off: 'Sessions start in silence.',
  },

  appearanceTitle: 'Appearance',
  appearances: { system: 'Auto', light: 'Light', dark: 'Dark' },

  aiTitle: 'Planning',
  aiConsent: 'Let AI write my plans',
  aiConsentHint:
    'Your chore text, room name and, for smaller steps, the plan go to an AI model. Photos and check-ins never do.',

  aboutTitle: 'About',
  pages: { help: 'Help', privacy: 'Privacy', terms: 'Terms' },
  version: 'Version',

  accountTitle: 'Account',
  signOut: 'Sign out',
  signOutTitle: 'Sign out?',
  signOutMessage: 'Your rooms, plans and progress will be here when you sign in again.',
  signOutConfirm: 'Yes, sign out',
  staySignedIn: 'Stay signed in',

  deleteAccount: 'Delete account',
  deleteTitle: 'Delete your account?',
  deleteMessage:
    'This erases your rooms, plans, history, streak, check-ins, letters and photos, from this phone and from our server. It can’t be undone.',
  deleteSubscription:
    'If you pay for Pro, cancel it in the App Store or Google Play first. Deleting your account doesn’t stop the billing.',
  deleteConfirm: 'Delete everything',
  deleteCancel: 'Keep my account',
  deleteFailed: 'Nothing on this phone was deleted. %{reason}',
  deleted: 'Your account is deleted. Take care.',
};
