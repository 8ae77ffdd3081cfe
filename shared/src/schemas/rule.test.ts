import { describe, expect, it } from 'vitest';

import { inactivityRuleInputSchema } from './rule';

function getErrorCodes(minutes: number, activeFrom: string, activeTo: string) {
  const { error } = inactivityRuleInputSchema.safeParse({
    type: 'inactivity',
    minutes,
    activeFrom,
    activeTo,
  });
  return error?.issues.map((issue) => issue.message) ?? [];
}

describe('an inactivity rule with active hours', () => {
  it('is refused when its minutes fill the active hours', () => {
    expect(getErrorCodes(660, '09:00', '20:00')).toEqual(['inactivity_exceeds_hours']);
  });

  it('is accepted when its minutes fit into active hours that cross midnight', () => {
    expect(getErrorCodes(479, '22:00', '6:00')).toEqual([]);
  });
});
