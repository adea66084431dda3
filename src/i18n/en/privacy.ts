/** `npm run privacy` writes docs/privacy.md from this. */
export const privacy = {
  title: 'Privacy',
  summary:
    'Your health records are kept on your phone and on this app’s own server, and nowhere else. They are never used for advertising. The app has no adverts and no usage tracking.',
  sections: [
    {
      title: 'What is kept',
      paragraphs: [
        'Your account: e-mail address, username and picture. Your password is kept only as a hash, from which it cannot be read. Your picture is made smaller, and loses its location and camera details.',
        'Your health records: your profile, self-checks with their notes and marks, changes noticed between checks, follow-up answers, day logs, and your appointments with their results and your notes.',
        'Your quiz answers, points and the rewards that you redeem. Each redemption keeps your time zone, for monthly limits.',
      ],
    },
    {
      title: 'On your phone',
      paragraphs: [
        'Your records lie in an encrypted database, whose key never leaves the phone. An unfinished check is kept only there. Anyone who can unlock your phone can open the app while you are signed in.',
        'In a browser the records are not encrypted, so sign out of one that others use.',
        'Suggested articles are chosen on your phone. The server is not told which ones you read.',
      ],
    },
    {
      title: 'On the server',
      paragraphs: [
        'The server keeps a copy, so that a new phone gets everything back. The app does not encrypt that copy, so whoever runs the server and its database can read it.',
        'Staff who publish content and hand out rewards see your username, the rewards that you redeem and their claim codes. Their tools show no health record and no e-mail address.',
        'An address that is never confirmed is removed 30 days after its last code was sent. Your network address is used to limit repeated requests, and is not saved with your records.',
      ],
    },
    {
      title: 'What others receive',
      paragraphs: [
        'The server’s mail provider receives your e-mail address and the messages that carry your codes.',
        'If this copy of the app was built with crash reports, Sentry receives the kind of error, its time and place in the code, the app’s version and the kind of device. It also sees the network address that the report comes from. A report holds no error message, health entry, note or e-mail address.',
        'A website sees your visit when you open a source link, or play a video that is hosted there.',
        'A summary for your clinician leaves the app only when you copy, print or share it. The same holds for a file from Export my data, in Profile.',
      ],
    },
    {
      title: 'Notifications',
      paragraphs: [
        'Notifications are made on your phone and pass through no push service. Their words never name a body part, a period or a finding. Your phone does show the app’s name beside them; its settings can hide them from the lock screen.',
      ],
    },
    {
      title: 'Removing your records',
      paragraphs: [
        'Signing out erases your records from the phone, if all have been sent. Otherwise they stay until you sign in again, or erase them from the Sign in screen.',
        'Delete account, in Profile, removes your account and all its records from the server and from that phone. Your other phones erase theirs when the app next connects. A backup of the server keeps its copy until whoever runs the server deletes that backup.',
        'So that restoring a backup cannot bring back a deleted account or an old password, the server keeps your account’s random id with the times at which you joined, changed your password and deleted it. This outlasts the account, and holds no address or health record.',
      ],
    },
  ],
} as const;
