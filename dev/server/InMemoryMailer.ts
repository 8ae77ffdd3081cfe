import type { Email, Mailer } from '@nearwell/server/services/mailer';

/** Records emails instead of sending them. */
export class InMemoryMailer implements Mailer {
  /** Oldest first. */
  readonly sentEmails: Email[] = [];

  sendEmail(email: Email): Promise<void> {
    this.sentEmails.push(email);
    return Promise.resolve();
  }
}

/** Returns the 8-digit code in the latest of `emails` that is addressed to `address`. */
export function findLatestCode(emails: Email[], address: string): string {
  const code = emails.findLast((email) => email.to === address)?.text.match(/\b\d{8}\b/)?.[0];
  if (!code) throw new Error(`No email with a code was sent to ${address}`);
  return code;
}
