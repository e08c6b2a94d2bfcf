import { timestampSchema } from '@evenbrief/core/contract/fields';
import { OBSTACLES } from '@evenbrief/core/model/modelClient';
import { z } from 'zod';
import { create } from 'zustand';

import { createSavedStore } from './savedStore';

const keyStateSchema = z.object({
  status: z.enum(['none', 'valid', 'invalid', 'quota']),
  /** The service's own words for `invalid` or `quota`. */
  reason: z.string(),
  /** What the reader must see to before the key can be used. */
  obstacle: z.enum(OBSTACLES).nullable(),
  checkedAt: timestampSchema.nullable(),
  /** When a key with the status `quota` is tried again. */
  waitUntil: z.number(),
  /** For display. Calls go to the address that is stored with the key. */
  service: z
    .object({
      url: z.string(),
      model: z.string(),
      isCustom: z.boolean(),
      isModelChosen: z.boolean().optional(),
    })
    .nullable(),
  /** When the latest calls were made, oldest first. */
  recentCalls: z.array(z.number()),
  /** The service has refused calls that came close together. */
  needsSpacing: z.boolean(),
});

export type KeyState = z.infer<typeof keyStateSchema>;
type KeyStatus = KeyState['status'] | 'checking';

export const NO_KEY: KeyState = {
  status: 'none',
  reason: '',
  obstacle: null,
  checkedAt: null,
  waitUntil: 0,
  service: null,
  recentCalls: [],
  needsSpacing: false,
};

/** What is known about the reader's key. The key itself is only in the secret store. */
export const useKeyState = createSavedStore({
  name: 'key-state',
  version: 1,
  schema: () => keyStateSchema,
  initial: () => NO_KEY,
  holdsChoices: true,
});

/** Never saved, so that closing the app cannot leave a check hanging. */
export const useIsCheckingKey = create<boolean>(() => false);

export function useKeyStatus(): KeyStatus {
  const status = useKeyState((state) => state.status);
  return useIsCheckingKey() ? 'checking' : status;
}
