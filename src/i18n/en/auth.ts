export const auth = {
  tagline: 'A monthly self-check, read against your baseline.',
  email: 'E-mail',
  password: 'Password',
  passwordHint: 'At least 8 characters.',
  showPassword: 'Show password',
  hidePassword: 'Hide password',
  signin: { title: 'Sign in', submit: 'Sign in', other: 'Create an account' },
  signup: { title: 'Create an account', submit: 'Sign up', other: 'I already have an account' },
  needsConnection: 'This needs a connection.',
  notices: {
    expired: 'Your session has ended. Sign in again; nothing on this phone is lost.',
    kept: 'What had not been sent is kept on this phone, and goes up when you sign in again.',
    deleted: 'Your account and its records have been deleted.',
    deletionUnconfirmed:
      'The server did not confirm that your account was deleted, but it has signed you out. If you can no longer sign in, the account is gone.',
    passwordChanged: 'Your password has been changed. Sign in with the new one.',
  },
  code: {
    title: 'Confirm your e-mail',
    sentTo: 'Enter the 6-digit code that we sent to {{email}}. It lasts 15 minutes.',
    label: 'Code',
    submit: 'Confirm',
    resend: 'Resend',
    resendIn: 'Resend in {{seconds}} s',
    resent: 'A new code is on its way.',
    otherAddress: 'Use another address',
  },
} as const;
