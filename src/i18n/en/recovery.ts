export const recovery = {
  open: 'Forgot password',
  title: 'Reset your password',
  askAddress: 'Enter the e-mail address of your account, and we will send it a code.',
  send: 'Send code',
  sentTo: 'If {{email}} has an account, a 6-digit code is on its way to it. The code lasts 15 minutes.',
  newPassword: 'New password',
} as const;
