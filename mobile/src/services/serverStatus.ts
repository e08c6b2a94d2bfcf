import { healthSchema, publishersSchema } from '@evenbrief/core/contract/status';
import { HOUR_MS, MINUTE_MS } from '@evenbrief/core/contract/time';

import { request } from './api';
import { queryClient } from './queryClient';
import { readSlot, writeSlot } from './storage';

import type { z } from 'zod';

interface SavedQuery<T> {
  queryKey: string[];
  queryFn(context: { signal: AbortSignal }): Promise<T>;
  staleTime: number;
  gcTime: number;
  /** Brings back the last answer, marked as due for a refresh. */
  restore(): Promise<void>;
}

function savedQuery<T>(
  route: string,
  schema: () => z.ZodType<T>,
  staleTime: number
): SavedQuery<T> {
  const slot = { name: `cache/${route}`, version: 1, schema };
  const queryKey = [route];
  return {
    queryKey,
    staleTime,
    gcTime: Infinity,
    async queryFn({ signal }) {
      const answer = await request({ path: `/${route}`, schema: schema(), signal });
      void writeSlot(slot, answer);
      return answer;
    },
    async restore() {
      const { value: saved } = await readSlot(slot);
      if (!queryClient.getQueryData(queryKey)) {
        queryClient.setQueryData(queryKey, saved, { updatedAt: 0 });
      }
    },
  };
}

export const healthQuery = savedQuery('health', () => healthSchema, MINUTE_MS);

export const publishersQuery = savedQuery('publishers', () => publishersSchema, HOUR_MS);
