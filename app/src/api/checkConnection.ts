import { sendRequest } from './httpClient';

/** Updates the connection status, which any response of the server does, even a 401. */
export async function checkConnection(): Promise<void> {
  await sendRequest({ url: '/account' }).catch(() => undefined);
}
