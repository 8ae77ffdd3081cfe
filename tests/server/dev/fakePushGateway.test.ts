import { FakePushGateway, RefusingPushGateway } from '@nearwell/dev/services/FakePushGateway';
import { expect, it, onTestFinished, vi } from 'vitest';

import { createPushRecipient, startTestDevServer } from './support';

const server = await startTestDevServer();

it('delivers only the pushes that the server sent after it registered', async () => {
  const sendPush = await createPushRecipient(server, 'phone');
  const gateway = new FakePushGateway({ apiUrl: server.url, token: 'phone' });
  const deliveryIds: string[] = [];
  await sendPush();
  onTestFinished(gateway.onMessage(({ data }) => deliveryIds.push(data.deliveryId)));
  await gateway.register();

  await sendPush();

  await expect.poll(() => deliveryIds).toEqual([server.pushSender.sentPushes[1]!.data.deliveryId]);
});

it('queues a tap until a handler exists', () => {
  const gateway = new FakePushGateway({ apiUrl: server.url, token: 'phone' });
  const handler = vi.fn();
  gateway.openPush({ deliveryId: 'delivery', type: 'sos' });

  gateway.onOpen(handler);

  expect(handler).toHaveBeenCalledExactlyOnceWith({ deliveryId: 'delivery', type: 'sos' });
});

it('denies the permission in its refusing variant', async () => {
  const gateway = new RefusingPushGateway({
    apiUrl: server.url,
    token: 'phone',
    permission: 'requestable',
  });

  await gateway.requestPermission();

  expect(await gateway.getPermission()).toBe('denied');
});
