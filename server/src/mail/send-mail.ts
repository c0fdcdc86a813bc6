import { createTransport } from 'nodemailer';
import type { Services } from '../api/services';
import { errorCode } from '../operator-error';

// Someone is waiting for the answer that says whether the mail went.
const PATIENCE_MS = 5_000;

export interface Mail {
  to: string;
  subject: string;
  text: string;
}

/** Whether the operator's SMTP server took the mail. It never throws. */
export async function sendMail({ settings, log }: Services, { to, ...message }: Mail): Promise<boolean> {
  if (!settings.smtpUrl) return false;
  try {
    const transport = createTransport({
      url: settings.smtpUrl,
      dnsTimeout: PATIENCE_MS,
      connectionTimeout: PATIENCE_MS,
      greetingTimeout: PATIENCE_MS,
      socketTimeout: PATIENCE_MS,
    });
    // As an object, the address is taken whole and never parsed as a list.
    await transport.sendMail({ from: settings.mailFrom, to: { name: '', address: to }, ...message });
    return true;
  } catch (error) {
    // Only the code: a mail server's reply may quote the message.
    log.warn({ reason: errorCode(error) }, 'mail not sent');
    return false;
  }
}
