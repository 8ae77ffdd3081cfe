import type { DevServer } from '../../server/startDevServer';
import { CARMEN_PENDANT } from '../fleet';

/** Returns a command that puts Carmen outside her Home zone. */
export function formatCurlExample({ url, context }: DevServer): string {
  const message = {
    imei: CARMEN_PENDANT.imei,
    type: 'pos',
    lat: 41.3891,
    lng: 2.1686,
    acc: 12,
    src: 'gps',
    moving: true,
    bat: 64,
  };
  return [
    `curl ${url}/gateway/messages`,
    `-H 'Authorization: Bearer ${context.config.gatewayToken}'`,
    // The spaces let the page wrap the line between fields.
    `-d '${JSON.stringify(message).replaceAll(',', ', ')}'`,
  ].join(' \\\n  ');
}
