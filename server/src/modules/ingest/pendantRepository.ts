import type { GatewayMessage } from './parseMessage';
import { prepareArrayStatement, prepareRecordStatement } from './preparedStatement';
import type { Transaction } from '../../db/database';

const selectPendants = prepareArrayStatement<string, { imei: string }>(
  'select_registered_imeis',
  'SELECT imei FROM pendants WHERE imei = ANY($1)',
);

// An unclaimed pendant has no device lock, so IMEI order is what keeps two batches from deadlocking.
const updateConfirmedVersions = prepareRecordStatement<GatewayMessage>(
  'confirm_configs',
  `WITH confirmed AS (
     SELECT imei FROM pendants
     JOIN json_to_recordset($1) AS input (imei text, "configVersion" integer) USING (imei)
     WHERE config_version = "configVersion" AND confirmed_config_version < config_version
     ORDER BY imei
     FOR NO KEY UPDATE OF pendants
   )
   UPDATE pendants SET confirmed_config_version = config_version, config_confirmed_at = $2
   WHERE imei IN (SELECT imei FROM confirmed)`,
);

export async function findRegisteredImeis(
  transaction: Transaction,
  imeis: string[],
): Promise<Set<string>> {
  const rows = await selectPendants(transaction, imeis);
  return new Set(rows.map(({ imei }) => imei));
}

/** Confirms each pendant's current config. An outdated or repeated `config_ack` changes nothing. */
export async function confirmConfigs(
  transaction: Transaction,
  configAcks: GatewayMessage[],
  receivedAt: Date,
): Promise<void> {
  await updateConfirmedVersions(transaction, configAcks, receivedAt);
}
