export const shell = {
  tabs: { index: 'Home', checks: 'Self-check', calendar: 'Calendar', assessment: 'Assessment', profile: 'Profile' },
  offline: 'Offline. Entries are saved and sent later.',
  offlineSignedOut: 'Offline. Signing in needs a connection.',
  syncFailing: 'Not synced yet. {{cause}} Your records are safe on this phone.',
  app_behind: {
    title: 'Update the app',
    text: 'This version can no longer sync. You can keep using it: new entries stay on this phone and are sent after the update.',
  },
  server_behind: {
    title: 'Waiting for a server update',
    text: 'The server is older than this app. New entries stay on this phone and are sent once it has been updated.',
  },
  rebuilt: {
    title: 'Your records were restored',
    whole: 'The copy on this phone could not be read, so it was replaced with the one in your account.',
    unsentMissing:
      'The copy on this phone could not be read, so it was replaced with the one in your account. An unfinished check, or entries that had not been sent, may be missing. Look over your latest checks and days.',
    dismiss: 'Got it',
  },
  syncRefused_one: 'The server did not accept one of your records. It is kept on this phone and offered again.',
  syncRefused_other:
    'The server did not accept {{count}} of your records. They are kept on this phone and offered again.',
  start: {
    title: 'Your records could not be opened',
    storage: 'Nothing has been deleted. Check that the phone has free storage space, then try again.',
    newer: 'They were saved by a newer version of this app. Update the app to open them. Nothing has been changed.',
    otherTab: 'The app is open in another tab. Close that tab, then try again.',
    signOut: 'Sign out',
  },
  crashed: { title: 'Something went wrong', message: 'What you have saved is still on this phone.' },
  notFound: { title: 'Page not found', message: 'There is nothing at this address.', action: 'Go to Home' },
} as const;
