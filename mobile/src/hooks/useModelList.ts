import { useState } from 'react';

import { useQuery } from '@tanstack/react-query';

import { keyFormSchema } from '@/services/personal/key/keyForm';
import { listModels } from '@/services/personal/key/validateKey';
import { getServices } from '@/services/services';

import type { SavedKey } from '@/services/personal/key/savedKey';
import type { UseQueryResult } from '@tanstack/react-query';

/** The models of the service in Key Setup's form, whose own model may not be filled in yet. */
export function useModelList(values: SavedKey): UseQueryResult<{ url: string; names: string[] }> {
  // Each opening asks afresh, since the key that it asks with must stay out of the query's name.
  const [opening] = useState(Date.now);
  return useQuery({
    queryKey: ['models', opening],
    gcTime: 0,
    networkMode: 'always',
    async queryFn({ signal }) {
      const schema = keyFormSchema(getServices().config.keyService);
      const { data, error } = schema.safeParse({ ...values, model: 'any' });
      if (!data) throw new Error(error.issues[0]?.message);
      return { url: data.url, names: await listModels(data, signal) };
    },
  });
}
