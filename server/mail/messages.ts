/** A subject shows on a locked screen, so none names the app or its purpose. */
import type { Mail } from './mailer';

export const CODE_MINUTES = 15;

const SUBJECTS = { signup: 'Your confirmation code', reset: 'Your password reset code' };

export function codeMail(to: string, purpose: keyof typeof SUBJECTS, code: string): Mail {
  const text = [
    `Your code is ${code}`,
    `Type it into the app within ${CODE_MINUTES} minutes, and share it with no one.`,
    'If you did not ask for a code, you can ignore this mail.',
  ].join('\n\n');
  return { to, subject: SUBJECTS[purpose], text, code };
}

export function alreadyMemberMail(to: string): Mail {
  const text = [
    'Someone, probably you, tried to sign up with this address, which already has an account. Nothing has changed.',
    'No code will come, and a new password was not set. Sign in with the password that you had before, or choose "Forgot password" in the app.',
  ].join('\n\n');
  return { to, subject: 'You already have an account', text, code: null };
}
