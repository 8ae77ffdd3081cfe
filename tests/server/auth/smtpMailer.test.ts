import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { text as readText } from 'node:stream/consumers';

import { createSmtpMailer } from '@nearwell/server/services/smtpMailer';
import { SMTPServer } from 'smtp-server';
import type { SMTPServerOptions } from 'smtp-server';
import { describe, expect, it, onTestFinished, vi } from 'vitest';

const FROM = 'Nearwell <alerts@example.com>';
const EMAIL = { to: 'laura@example.com', subject: 'Your code', text: 'The code is 01234567' };

/** Starts an SMTP server on loopback that requires a login, until the end of the test. */
async function startSmtpServer(overrides: SMTPServerOptions = {}) {
  const messages: { recipients: string[]; source: string }[] = [];
  const smtpServer = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    allowInsecureAuth: true,
    onAuth: (auth, _session, callback) => {
      const isValid =
        auth.username === 'nearwell' && 'password' in auth && auth.password === 'p@ss';
      callback(isValid ? null : new Error('Invalid login'), { user: auth.username });
    },
    onData: (stream, { envelope }, callback) => {
      void readText(stream).then((source) => {
        messages.push({ recipients: envelope.rcptTo.map(({ address }) => address), source });
        callback();
      });
    },
    ...overrides,
  });
  const listener = smtpServer.listen(0, '127.0.0.1');
  await once(listener, 'listening');
  onTestFinished(() => new Promise<void>((resolve) => smtpServer.close(() => resolve())));

  const { port } = listener.address() as AddressInfo;
  return { smtpUrl: `smtp://nearwell:p%40ss@127.0.0.1:${port}`, messages };
}

describe('the SMTP mailer', () => {
  it('delivers an email with the login from the URL', async () => {
    const { smtpUrl, messages } = await startSmtpServer();

    await createSmtpMailer({ smtpUrl, from: FROM }).sendEmail(EMAIL);

    expect(messages).toMatchObject([{ recipients: [EMAIL.to] }]);
    expect(messages[0]?.source.split('\r\n')).toEqual(
      expect.arrayContaining([
        `From: ${FROM}`,
        'Subject: Your code',
        'Content-Type: text/plain; charset=utf-8',
        EMAIL.text,
      ]),
    );
  });

  it('does not let a line break in the subject add a header', async () => {
    const { smtpUrl, messages } = await startSmtpServer();
    const subject = 'Hello\r\nBcc: other@example.com';

    await createSmtpMailer({ smtpUrl, from: FROM }).sendEmail({ ...EMAIL, subject });

    expect(messages).toEqual([
      { recipients: [EMAIL.to], source: expect.not.stringMatching(/^Bcc:/m) },
    ]);
  });

  it('rejects when the server refuses the recipient', async () => {
    const { smtpUrl } = await startSmtpServer({
      onRcptTo: (_address, _session, callback) => callback(new Error('Mailbox unavailable')),
    });

    await expect(createSmtpMailer({ smtpUrl, from: FROM }).sendEmail(EMAIL)).rejects.toThrow(
      'Mailbox unavailable',
    );
  });

  it('rejects when the server never sends its greeting', async () => {
    const { smtpUrl } = await startSmtpServer({ onConnect: vi.fn() });
    const mailer = createSmtpMailer({ smtpUrl, from: FROM, timeoutMs: 50 });

    await expect(mailer.sendEmail(EMAIL)).rejects.toMatchObject({ code: 'ETIMEDOUT' });
  });
});
