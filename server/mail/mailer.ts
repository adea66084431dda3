import { describeFault, Refusal } from '../http/errors';
import type { ServerOptions } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

export interface Mailer {
  send(mail: Mail): Promise<void>;
  /**
   * Waits only to learn that the mail server is there, and then sends the mail if there is one. Neither the time taken
   * nor a failure tells the caller whether there was.
   */
  sendUnseen(mail: Mail | null): Promise<void>;
}

/** Well inside the 15 seconds that the app waits. */
const TIMEOUT_MS = 8000;

export async function createMailer(
  { smtpUrl, mailFrom, log }: ServerOptions,
  onPrinted: (mail: Mail) => void,
): Promise<Mailer> {
  if (!smtpUrl) {
    const print = async (mail: Mail | null): Promise<void> => {
      if (!mail) return;
      log?.(`Mail to ${mail.to}: ${mail.subject}${mail.code ? `: ${mail.code}` : ''}`);
      onPrinted(mail);
    };
    return { send: print, sendUnseen: print };
  }

  const { createTransport } = await import('nodemailer');
  const transport = createTransport({
    url: smtpUrl,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  const deliver = async ({ to, subject, text }: Mail): Promise<void> => {
    await transport.sendMail({ from: mailFrom ?? 'no-reply@localhost', to: { name: '', address: to }, subject, text });
  };
  const logFault = (error: unknown): void => log?.(`A mail was not sent: ${describeFault(error)}`);
  const refuse = (error: unknown): never => {
    logFault(error);
    throw new Refusal('mail_failed', 'The mail could not be sent. Try again in a moment.');
  };

  return {
    send: (mail) => deliver(mail).catch(refuse),
    async sendUnseen(mail) {
      await transport.verify().catch(refuse);
      if (mail) deliver(mail).catch(logFault);
    },
  };
}
