import { createTransport } from 'nodemailer';

import type { Mailer } from './mailer';

/** Applies to each step. A stalled step must fail before the app's 10 s request timeout. */
const DEFAULT_TIMEOUT_MS = 6000;

interface SmtpMailerOptions {
  /** smtp://user:password@host:port, or smtps:// for implicit TLS. */
  smtpUrl: string;
  from: string;
  timeoutMs?: number;
}

export function createSmtpMailer({
  smtpUrl,
  from,
  timeoutMs = DEFAULT_TIMEOUT_MS,
}: SmtpMailerOptions): Mailer {
  const transport = createTransport({
    url: smtpUrl,
    dnsTimeout: timeoutMs,
    connectionTimeout: timeoutMs,
    greetingTimeout: timeoutMs,
    socketTimeout: timeoutMs,
  });

  return {
    sendEmail: async ({ to, subject, text }) => {
      await transport.sendMail({ from, to, subject, text });
    },
  };
}
