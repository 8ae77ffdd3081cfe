import { z } from 'zod';

import { DEV_PORTS } from '../ports';

const insetsSchema = z
  .string()
  .regex(/^\d+,\d+$/, 'must be "top,bottom" in points')
  .transform((text) => {
    const [top, bottom] = text.split(',');
    return { top: Number(top), bottom: Number(bottom), left: 0, right: 0 };
  });

const parametersSchema = z.object({
  api: z.url().default(`http://${location.hostname}:${DEV_PORTS.api}`),
  insets: insetsSchema.prefault('0,0'),
  push: z.enum(['granted', 'requestable', 'denied']).default('granted'),
  doNotDisturb: z.literal('blocking').optional(),
  map: z.literal('unavailable').optional(),
  photos: z.literal('denied').optional(),
  pinning: z.literal('failed').optional(),
});

/** The query parameters of the page's URL. */
export const parameters = parametersSchema.parse(
  Object.fromEntries(new URLSearchParams(location.search)),
);
