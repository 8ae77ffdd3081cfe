import type { Email } from '@nearwell/server/services/mailer';
import type { PushMessage } from '@nearwell/server/services/pushSender';
import { SECOND_MS } from '@nearwell/shared';
import supertest from 'supertest';

export const GATEWAY_TOKEN = 'test-gateway-token';
export const MIN_BCRYPT_COST = 4;

/** A running server, as the factories see it: in this process or in another. */
export interface TestBackend extends ReturnType<typeof createHttpClients> {
  getNow: () => Promise<Date>;
  /** Moves the clock, and resolves once the workers have handled all that became due. */
  advanceClock: (durationMs: number) => Promise<unknown>;
  getSentEmails: () => Promise<Email[]>;
  getSentPushes: () => Promise<PushMessage[]>;
}

/** A dev server, whose clock runs in real time. */
export interface DevBackend extends TestBackend {
  /** Afterwards only `advanceClock` changes the server's time. */
  pauseClock: () => Promise<unknown>;
}

export function createHttpClients(url: string) {
  function createClient(bearerToken: string) {
    return supertest.agent(url).auth(bearerToken, { type: 'bearer' });
  }
  return {
    url,
    createClient,
    anonymous: supertest.agent(url),
    gateway: createClient(GATEWAY_TOKEN),
  };
}

/** Controls the dev server at `url` through its dev routes. */
export function connectToDevServer(url: string): DevBackend {
  const clients = createHttpClients(url);

  async function advanceClock(durationMs: number) {
    const response = await clients.anonymous
      .post('/dev/clock/advance')
      .send({ seconds: durationMs / SECOND_MS })
      .expect(200);
    return new Date(response.body.now);
  }

  async function getItems(path: string) {
    const response = await clients.anonymous.get(path).expect(200);
    return response.body.items;
  }

  return {
    ...clients,
    advanceClock,
    pauseClock: () => clients.anonymous.post('/dev/clock/pause').expect(200),
    getNow: () => advanceClock(0),
    getSentEmails: () => getItems('/dev/emails'),
    getSentPushes: () => getItems('/dev/pushes'),
  };
}
