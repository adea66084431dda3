import { setTimeout as delay } from 'node:timers/promises';

import { describeFault, Refusal } from '../http/errors';
import type { ServerOptions } from '../settings';

export interface Mail {
  to: string;
  subject: string;
  text: string;
  code: string | null;
}

type OnFailure = () => Promise<void>;

/** A mail that is still going out when the wait ends counts as sent, so `onFailure` may run after the call has resolved. */
export interface Mailer {
  send(mail: Mail, onFailure: OnFailure): Promise<void>;
  /**
   * Waits only to learn that the mail server is there, and then sends the mail if there is one. Neither the time taken
   * nor a failure tells the caller whether there was.
   */
  sendUnseen(mail: Mail | null, onFailure: OnFailure): Promise<void>;
}

/** For each step of a delivery. A mail server that says nothing thus fails while the request still waits. */
const STEP_MS = 8000;
/** Well inside the 15 seconds that the app waits. */
const WAIT_MS = 9000;

export async function createMailer(
  { smtpUrl, mailFrom, log, mailWaitMs = WAIT_MS }: ServerOptions,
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
    connectionTimeout: STEP_MS,
    greetingTimeout: STEP_MS,
    socketTimeout: STEP_MS,
  });
  /** The latest mail failed, and not because of its recipient. */
  let outage = false;
  async function deliver({ to, subject, text }: Mail): Promise<void> {
    try {
      await transport.sendMail({
        from: mailFrom ?? 'no-reply@localhost',
        to: { name: '', address: to },
        subject,
        text,
      });
      outage = false;
    } catch (error) {
      outage = (error as { command?: string }).command !== 'RCPT TO';
      throw error;
    }
  }

  async function attempt(step: Promise<unknown>, onFailure: OnFailure): Promise<void> {
    const outcome = step.catch(async (error) => {
      log?.(`A mail was not sent: ${describeFault(error)}`);
      await onFailure();
      throw new Refusal('mail_failed', 'The mail could not be sent. Try again in a moment.');
    });
    await Promise.race([outcome, delay(mailWaitMs, null, { ref: false })]);
  }

  /** Only an outage counts as a failure, and it does with no mail too: her allowance must not show that she is a member. */
  async function deliverUnseen(mail: Mail | null, onFailure: OnFailure): Promise<void> {
    const failInOutage = async (): Promise<void> => (outage ? onFailure() : undefined);
    await (mail ? attempt(deliver(mail), failInOutage) : failInOutage()).catch(() => undefined);
  }

  return {
    send: (mail, onFailure) => attempt(deliver(mail), onFailure),
    sendUnseen: (mail, onFailure) =>
      attempt(
        transport.verify().then(() => void deliverUnseen(mail, onFailure)),
        onFailure,
      ),
  };
}
