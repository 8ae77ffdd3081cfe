import { loadEnvFile } from './databases';

const DEFAULT_GATEWAY_TOKEN = 'dev-gateway-token';

export function getGatewayToken(): string {
  loadEnvFile();
  return process.env.GATEWAY_TOKEN ?? DEFAULT_GATEWAY_TOKEN;
}
