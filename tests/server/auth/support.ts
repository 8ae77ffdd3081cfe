import type { Response } from 'supertest';

export function sendConcurrently(
  requestCount: number,
  sendRequest: (index: number) => Promise<Response>,
) {
  return Promise.all(Array.from({ length: requestCount }, (_, index) => sendRequest(index)));
}

/** Returns the number of responses with each HTTP status. */
export function countStatuses(responses: Response[]) {
  const counts: Record<number, number> = {};
  for (const { status } of responses) counts[status] = (counts[status] ?? 0) + 1;
  return counts;
}

export function getWrongCode(code: string) {
  return code === '00000000' ? '11111111' : '00000000';
}
