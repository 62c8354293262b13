import type { Mail, Mailer } from '../src/mail/mailer.js';

export interface FakeMailer extends Mailer {
  /** Oldest first. */
  sentMails: Mail[];
}

export function createFakeMailer(onMail?: (mail: Mail) => void): FakeMailer {
  const sentMails: Mail[] = [];
  return {
    sentMails,
    async sendMail(mail) {
      sentMails.push(mail);
      onMail?.(mail);
    },
  };
}
