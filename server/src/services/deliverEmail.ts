import type { ServerContext } from '../context';
import { HttpError } from '../errors';
import type { Email } from './mailer';

/**
 * Sends `email` within the request, so that the user learns of a failure as a 502. A failure calls
 * `refundRateLimits`, so that retries during a mail outage do not lock the user out.
 */
export async function deliverEmail(
  { mailer, logger }: ServerContext,
  email: Email,
  refundRateLimits: () => Promise<void>,
): Promise<void> {
  try {
    await mailer.sendEmail(email);
  } catch (error) {
    logger.warn({ err: error }, 'The mail server did not accept an email');
    await refundRateLimits();
    throw new HttpError(
      'mail_failed',
      'The mail server did not accept the email; retry the request',
    );
  }
}
