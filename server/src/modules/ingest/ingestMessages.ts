import { groupBy } from './groupBy';
import { ingestEmergencies, isEmergencyEvent } from './ingestEmergencies';
import { ingestReports } from './ingestReports';
import { parseMessage } from './parseMessage';
import type { GatewayMessage, MessageResult } from './parseMessage';
import type { ServerContext } from '../../context';
import { runInTransaction } from '../../db/database';

/** Stores a batch of gateway messages, and returns their results in input order after commit. */
export async function ingestMessages(
  context: ServerContext,
  inputs: unknown[],
): Promise<MessageResult[]> {
  const receivedAt = context.clock.now();
  const parsedInputs = inputs.map((input) => parseMessage(input, receivedAt));
  const messages = parsedInputs.filter(isGatewayMessage);

  // Emergencies commit first and on their own pool, so that nothing below can lose or delay them.
  const eventResults = messages.some(isEmergencyEvent)
    ? await runInTransaction(context.emergencyDatabase, (transaction) =>
        ingestEmergencies(transaction, messages, receivedAt),
      )
    : null;
  // The readings on an emergency are stored here too, in order with the rest of the batch.
  const reportResults = await runInTransaction(context.database, (transaction) =>
    ingestReports(transaction, messages, receivedAt),
  );

  const results = parsedInputs.map((parsed): MessageResult => {
    if (!isGatewayMessage(parsed)) return parsed;
    return eventResults?.get(parsed) ?? reportResults.get(parsed) ?? { status: 'accepted' };
  });
  for (const [status, group] of groupBy(results, (result) => result.status)) {
    context.metrics.gatewayMessages.inc({ status }, group.length);
  }
  return results;
}

function isGatewayMessage(parsed: GatewayMessage | MessageResult): parsed is GatewayMessage {
  return 'imei' in parsed;
}
