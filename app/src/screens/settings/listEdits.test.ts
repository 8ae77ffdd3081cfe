import { describe, expect, it } from 'vitest';

import { moveEntry, upsertEntry } from './listEdits';

const rosa = { name: 'Rosa', phone: '+34622000001' };
const pau = { name: 'Pau', phone: '+34622000002' };

describe('upsertEntry', () => {
  it('appends by default', () => {
    expect(upsertEntry([rosa], pau)).toEqual([rosa, pau]);
  });

  it('is idempotent', () => {
    expect(upsertEntry([pau, rosa], pau, 0)).toEqual([pau, rosa]);
  });
});

describe('moveEntry', () => {
  it('moves an entry to a later index', () => {
    expect(moveEntry([rosa, pau], rosa.phone, 1)).toEqual([pau, rosa]);
  });

  it('does not restore an entry that has been removed', () => {
    expect(moveEntry([rosa], pau.phone, 0)).toEqual([rosa]);
  });
});
