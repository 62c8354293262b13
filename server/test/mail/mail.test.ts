import { once } from 'node:events';
import { text } from 'node:stream/consumers';

import { SMTPServer, type SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished } from 'vitest';

import { createSmtpMailer } from '../../src/mail/mailer.js';
import { renderMail, type MailContent } from '../../src/mail/render-mail.js';

const content: MailContent = {
  to: 'kit@work.test',
  subject: 'Sign in',
  workspaceName: 'Fernhill Studio',
  heading: 'Your sign-in link',
  paragraphs: ['Open it on your phone.'],
  button: { label: 'Sign in', url: 'https://work.test/links/sign-in' },
  footer: 'You can ignore this email.',
};

/** Starts an SMTP server on loopback and returns a mailer that is connected to it. */
async function startSmtpServer(options: SMTPServerOptions = {}) {
  const deliveries = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, callback) => callback(null, { user: `${username}:${password}` }),
    async onData(stream, session, callback) {
      const recipients = session.envelope.rcptTo.map((recipient) => recipient.address);
      deliveries.push({ credentials: session.user, recipients, source: await text(stream) });
      callback();
    },
    ...options,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise((resolve) => smtpServer.close(resolve)));

  const url = `smtp://mailer:p%40ss@127.0.0.1:${listener.address().port}`;
  return { deliveries, mailer: createSmtpMailer({ url, from: 'Roomstead <roomstead@work.test>' }) };
}

describe('the SMTP mailer', () => {
  it('delivers a plain text and an HTML part', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendMail(renderMail(content));

    expect(deliveries[0].source).toMatch(/From: Roomstead <roomstead@work.test>.+text\/plain.+text\/html/s);
  });

  it('authenticates with the percent-encoded credentials of the URL', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendMail(renderMail(content));

    expect(deliveries[0].credentials).toBe('mailer:p@ss');
  });

  it('does not turn a line break in the subject into a header', async () => {
    const { mailer, deliveries } = await startSmtpServer();

    await mailer.sendMail(renderMail({ ...content, subject: 'Hello\r\nBcc: ana@work.test' }));

    expect(deliveries[0].recipients).toEqual(['kit@work.test']);
    expect(deliveries[0].source.split('\r\n\r\n')[0]).not.toMatch(/^Bcc:/m);
  });

  it('rejects when the server refuses the recipient', async () => {
    const { mailer } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('No such user')),
    });

    await expect(mailer.sendMail(renderMail(content))).rejects.toThrow('No such user');
  });
});

describe('renderMail', () => {
  it('escapes markup in the HTML part and keeps it in the text part', () => {
    const markup = '<img src=x> & "Co"';

    const mail = renderMail({
      ...content,
      subject: markup,
      workspaceName: markup,
      heading: markup,
      paragraphs: [markup],
    });

    expect(mail.html).not.toContain('<img');
    expect(mail.html).toContain('&lt;img src=x&gt; &amp; &quot;Co&quot;');
    expect(mail.text).toContain(markup);
  });
});
