/** Every API response carries the server's time in this header, as an ISO 8601 timestamp. */
export const SERVER_TIME_HEADER = 'x-server-time';
