import nodemailer from 'nodemailer';

import { SECOND_MS } from '../lib/clock.js';

// An admin's request waits for the invitation mail, so an unresponsive SMTP server must fail before the app times out.
const SMTP_TIMEOUT_MS = 8 * SECOND_MS;

export interface Mail {
  to: string;
  subject: string;
  text: string;
  html: string;
}

export interface Mailer {
  /** Resolves once the mail server has accepted the mail. */
  sendMail(mail: Mail): Promise<void>;
}

export function createSmtpMailer({ url, from }: { url: string; from: string }): Mailer {
  const transport = nodemailer.createTransport({
    url,
    dnsTimeout: SMTP_TIMEOUT_MS,
    connectionTimeout: SMTP_TIMEOUT_MS,
    greetingTimeout: SMTP_TIMEOUT_MS,
    socketTimeout: SMTP_TIMEOUT_MS,
  });
  return {
    async sendMail(mail) {
      // Auto-Submitted (RFC 3834) suppresses out-of-office replies.
      await transport.sendMail({ ...mail, from, headers: { 'Auto-Submitted': 'auto-generated' } });
    },
  };
}
