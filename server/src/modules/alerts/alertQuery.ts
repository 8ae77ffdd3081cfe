import { ALERT_STATES, ALERT_TYPES, idSchema } from '@nearwell/shared';
import { z } from 'zod';

/** The sort key of the last alert on the previous page. */
export interface AlertCursor {
  createdAt: Date;
  occurredAt: Date;
  sequenceNumber: number;
}

export function formatCursor({ createdAt, occurredAt, sequenceNumber }: AlertCursor): string {
  return [createdAt.getTime(), occurredAt.getTime(), sequenceNumber].join('_');
}

function parseCursor(text: string): AlertCursor {
  const [createdAtMs, occurredAtMs, sequenceNumber] = text.split('_');
  return {
    createdAt: new Date(Number(createdAtMs)),
    occurredAt: new Date(Number(occurredAtMs)),
    sequenceNumber: Number(sequenceNumber),
  };
}

const cursorSchema = z
  .string()
  .regex(/^\d{1,13}_\d{1,13}_\d{1,15}$/, 'must be the nextCursor of a previous page')
  .transform(parseCursor);

const commaSeparatedSchema = z.string().transform((text) => text.split(','));

/** A parameter with an empty value counts as absent. */
function createParameterSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return z.preprocess((text) => (text === '' ? undefined : text), schema.optional());
}

export const alertQuerySchema = z
  .object({
    deviceId: createParameterSchema(idSchema),
    state: createParameterSchema(commaSeparatedSchema.pipe(z.array(z.enum(ALERT_STATES)))),
    type: createParameterSchema(commaSeparatedSchema.pipe(z.array(z.enum(ALERT_TYPES)))),
    cursor: createParameterSchema(cursorSchema),
  })
  .partial();
export type AlertQuery = z.infer<typeof alertQuerySchema>;
