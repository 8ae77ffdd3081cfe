import type { MessageType } from '@nearwell/server/modules/ingest/messageFields';
import type { FixSource } from '@nearwell/shared';
import { z } from 'zod';

/** A gateway message, as it is sent. */
export interface PendantMessage {
  imei: string;
  type: MessageType;
  at: Date;
  lat?: number;
  lng?: number;
  acc?: number;
  src?: FixSource;
  moving?: boolean;
  bat?: number;
  configVersion?: number;
}

const configSchema = z.object({
  imei: z.string(),
  configVersion: z.int(),
  positionIntervalMin: z.int(),
});
export type PendantConfig = z.infer<typeof configSchema>;

const configPageSchema = z.object({
  items: z.array(configSchema),
  nextCursor: z.string().nullable(),
});

export class GatewayClient {
  constructor(
    private readonly apiUrl: string,
    private readonly gatewayToken: string,
  ) {}

  async registerPendant({ imei, simNumber }: { imei: string; simNumber: string }): Promise<void> {
    await this.sendRequest('PUT', `/gateway/devices/${imei}`, { simNumber });
  }

  async sendMessages(messages: PendantMessage[]): Promise<void> {
    if (messages.length > 0) await this.sendRequest('POST', '/gateway/messages', messages);
  }

  async listUnconfirmedConfigs(cursor = ''): Promise<PendantConfig[]> {
    const { items, nextCursor } = configPageSchema.parse(
      await this.sendRequest('GET', `/gateway/configs?cursor=${cursor}`),
    );
    return nextCursor ? [...items, ...(await this.listUnconfirmedConfigs(nextCursor))] : items;
  }

  private async sendRequest(method: string, path: string, body?: unknown): Promise<unknown> {
    const response = await fetch(this.apiUrl + path, {
      method,
      headers: { Authorization: `Bearer ${this.gatewayToken}`, 'Content-Type': 'application/json' },
      body: JSON.stringify(body),
    });
    if (!response.ok) {
      throw new Error(`${method} ${path} answered ${response.status}: ${await response.text()}`);
    }
    return response.json();
  }
}
