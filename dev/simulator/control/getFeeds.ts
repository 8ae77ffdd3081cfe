import type { Email } from '@nearwell/server/services/mailer';

import { getNamesByPushToken } from '../../server/queries';
import type { DevServer } from '../../server/startDevServer';

const MAX_FEED_LENGTH = 60;

/** Consecutive pushes with the same text. */
interface PushGroup {
  title: string;
  body: string;
  priority: string;
  recipientNames: string[];
  pushCount: number;
}

/** Returns the latest pushes and emails, newest first. */
export async function getFeeds({
  context,
  mailer,
  pushSender,
}: DevServer): Promise<{ pushes: PushGroup[]; emails: Email[] }> {
  const namesByToken = await getNamesByPushToken(context.database);
  const pushes: PushGroup[] = [];
  for (const { title, body, priority, token } of pushSender.sentPushes.slice(-MAX_FEED_LENGTH)) {
    const name = namesByToken.get(token) ?? 'a signed-out phone';
    const group = pushes[0];
    if (group?.title === title && group.body === body) {
      group.pushCount += 1;
      if (!group.recipientNames.includes(name)) group.recipientNames.push(name);
    } else {
      pushes.unshift({ title, body, priority, recipientNames: [name], pushCount: 1 });
    }
  }
  return { pushes, emails: mailer.sentEmails.slice(-MAX_FEED_LENGTH).reverse() };
}
