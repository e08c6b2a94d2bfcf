import { citiesSchema } from '@evenbrief/core/contract/places';
import { useQuery } from '@tanstack/react-query';

import { request } from '@/services/api';

import type { Place } from '@evenbrief/core/contract/places';
import type { UseQueryResult } from '@tanstack/react-query';

const TYPING_PAUSE_MS = 200;

export function useCitySearch(q: string): UseQueryResult<Place[]> {
  return useQuery({
    queryKey: ['cities', q],
    async queryFn({ signal }) {
      // The next keystroke aborts the signal, so only a pause in the typing reaches the server.
      await new Promise((resolve) => setTimeout(resolve, TYPING_PAUSE_MS));
      return (
        await request({
          path: '/cities',
          params: { q },
          schema: citiesSchema,
          signal,
        })
      ).cities;
    },
  });
}
