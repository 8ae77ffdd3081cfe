import type { Clock } from '@nearwell/server/services/clock';

import { FLEET } from './fleet';
import type { GatewayClient } from './GatewayClient';
import type { PendantAction } from './pendantAction';
import { SimulatedPendant } from './SimulatedPendant';
import type { Pairing, PendantStatus } from './SimulatedPendant';

interface SimulatorOptions {
  gateway: GatewayClient;
  clock: Clock;
  listPairings: () => Promise<Pairing[]>;
}

/** The stand-in gateway. It changes the server's data through the gateway routes only. */
export class Simulator {
  private readonly pendants: SimulatedPendant[];
  private lastTask: Promise<unknown> = Promise.resolve();

  constructor(private readonly options: SimulatorOptions) {
    this.pendants = FLEET.map((profile) => new SimulatedPendant(profile, options.clock.now()));
  }

  async connectPendants(): Promise<void> {
    for (const profile of FLEET) await this.options.gateway.registerPendant(profile);
    for (const { imei, initialAction } of FLEET) {
      if (initialAction) await this.performAction(imei, { type: initialAction });
    }
    await this.sendDueMessages();
  }

  listStatuses(): PendantStatus[] {
    return this.pendants.map((pendant) => pendant.getStatus());
  }

  /** Confirms new configs and sends the fixes that are due. */
  sendDueMessages(): Promise<void> {
    const { gateway, clock } = this.options;
    return this.enqueueTask(async () => {
      const configs = await gateway.listUnconfirmedConfigs();
      await this.syncPairings();
      const now = clock.now();
      const messages = this.pendants.flatMap((pendant) => {
        const config = configs.find(({ imei }) => imei === pendant.profile.imei);
        return [...(config ? pendant.applyConfig(config, now) : []), ...pendant.advanceTo(now)];
      });
      await gateway.sendMessages(messages);
    });
  }

  performAction(imei: string, action: PendantAction): Promise<void> {
    const { gateway, clock } = this.options;
    return this.enqueueTask(async () => {
      const pendant = this.pendants.find(({ profile }) => profile.imei === imei);
      if (!pendant) throw new Error(`No simulated pendant has imei ${imei}`);
      await this.syncPairings();
      await gateway.sendMessages(pendant.performAction(action, clock.now()));
    });
  }

  private async syncPairings(): Promise<void> {
    const pairings = await this.options.listPairings();
    for (const pendant of this.pendants) {
      pendant.syncPairing(pairings.find(({ imei }) => imei === pendant.profile.imei));
    }
  }

  /** Runs tasks one at a time, so that a pendant's messages arrive in order. */
  private enqueueTask(task: () => Promise<void>): Promise<void> {
    const result = this.lastTask.then(task);
    this.lastTask = Promise.allSettled([result]);
    return result;
  }
}
