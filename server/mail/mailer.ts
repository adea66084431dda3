import { createTransport } from 'nodemailer';

import { describeFault, Refusal } from '../http/errors';
import type { ServerOptions } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

export interface Mailer {
  /** Null sends nothing, but calls on the mail server all the same, so that failures tell nothing about an address. */
  send(mail: Mail | null): Promise<void>;
}

/** Well inside the 15 seconds that the app waits. */
const TIMEOUT_MS = 8000;

export function createMailer({ smtpUrl, mailFrom, log }: ServerOptions, onPrinted: (mail: Mail) => void): Mailer {
  if (!smtpUrl) {
    return {
      async send(mail) {
        if (!mail) return;
        log?.(`Mail to ${mail.to}: ${mail.subject}${mail.code ? `: ${mail.code}` : ''}`);
        onPrinted(mail);
      },
    };
  }

  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const from = mailFrom ?? 'no-reply@localhost';
  return {
    async send(mail) {
      try {
        if (!mail) await transport.verify();
        else
          await transport.sendMail({
            from,
            to: { name: '', address: mail.to },
            subject: mail.subject,
            text: mail.text,
          });
      } catch (error) {
        log?.(`A mail was not sent: ${describeFault(error)}`);
        throw new Refusal('mail_failed', 'The mail could not be sent. Try again in a moment.');
      }
    },
  };
}
