import { reportAs } from '@nearwell/shared';
import type { z } from 'zod';

import { hasPhone } from './listEdits';
import type { PhoneEntry } from '../../api/endpoints/phoneLists';

/** Extends a form's schema to report a `phone` that, once normalized, is in `otherEntries`. */
export function rejectDuplicatePhone<Entry extends PhoneEntry>(
  entrySchema: z.ZodType<Entry, Entry>,
  otherEntries: readonly PhoneEntry[],
): z.ZodType<Entry, Entry> {
  return entrySchema.refine(({ phone }) => !hasPhone(otherEntries, phone), {
    ...reportAs('phone_duplicate'),
    path: ['phone'],
  });
}
