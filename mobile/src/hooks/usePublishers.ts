import { useQuery } from '@tanstack/react-query';

import { publishersQuery } from '@/services/serverStatus';

import type { Publishers } from '@evenbrief/core/contract/status';
import type { UseQueryResult } from '@tanstack/react-query';

export function usePublishers(): UseQueryResult<Publishers> {
  return useQuery(publishersQuery);
}
