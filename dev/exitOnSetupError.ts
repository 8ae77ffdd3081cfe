import { z } from 'zod';

import { DatabaseSetupError } from './server/databases';

const busyPortErrorSchema = z.object({ code: z.literal('EADDRINUSE'), port: z.number() });

/** Exits with one line for a failure that the developer can fix, and rethrows any other. */
export function exitOnSetupError(error: unknown): never {
  const busyPort = busyPortErrorSchema.safeParse(error).data?.port;
  if (busyPort !== undefined) {
    console.error(`Port ${busyPort} is in use. Stop the program that listens on it.`);
  } else if (error instanceof DatabaseSetupError) {
    console.error(error.message);
  } else {
    throw error;
  }
  process.exit(1);
}
