export const notices = {
  beta: {
    title: 'Breast Health is in Beta',
    unfinished: 'Version {{version}} is still being tested and may have faults.',
    advice:
      'Contact a healthcare professional about a new lump, pain that stays in one spot, nipple discharge, a skin change or anything else that worries you.',
  },
  /** Anyone near the phone can read these, so they name no body part, period or finding. */
  sent: {
    channel: 'Reminders and quizzes',
    check: { title: 'Your monthly reminder', body: 'Open the app when you have a few minutes.' },
    follow_up: { title: 'One quick question', body: 'It takes one tap, when you have a moment.' },
    appointment: { title: 'A reminder for tomorrow', body: 'You have something planned. Open the app to get ready.' },
    how_did_it_go: { title: 'How did it go?', body: 'Add a note when you have a moment.' },
    quiz: { title: 'A new quiz is ready', body: 'Open it when you have a moment.' },
  },
  reminders: {
    offer: 'Turn on reminders',
    browserOffer: 'Allow notifications',
    off: 'Reminders off',
    denied: 'Notifications are blocked: no monthly reminder or quiz news.',
    browserDenied: 'Notifications are blocked. Monthly reminders need the phone app.',
    openSettings: 'Open settings',
    settingsByHand: 'The settings cannot be opened from here. Allow this app’s notifications there yourself.',
    failed: 'This phone did not accept the reminder.',
    notInBrowser: 'A browser cannot schedule the monthly reminder. That needs the phone app.',
  },
  erase: {
    held: 'This phone still holds the records of an account that is signed out.',
    action: 'Erase records on this phone',
    title: 'Erase the records on this phone?',
    message:
      'This erases them for every account that has used this phone. An unfinished check, and anything not yet sent to the server, is lost for good. Only what the server still holds comes back at the next sign-in.',
    confirm: 'Erase',
    done: 'The records on this phone have been erased.',
    failed: 'The records could not be erased. If the app is open somewhere else, close it there, then try again.',
  },
} as const;
