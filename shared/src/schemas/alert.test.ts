import { expect, it } from 'vitest';

import { alertSchema } from './alert';

it('drops a timeline event of an unknown type, and keeps the others', () => {
  const raisedEvent = { type: 'raised', at: '2027-03-01T10:00:00.000Z', names: [] };

  const events = alertSchema.shape.events.parse([
    raisedEvent,
    { ...raisedEvent, type: 'escalated' },
  ]);

  expect(events).toEqual([raisedEvent]);
});
