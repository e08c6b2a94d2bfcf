import { useQuery } from '@tanstack/react-query';

import { healthQuery } from '@/services/serverStatus';

/** True while the server says that new stories are held up. */
export function useIsDelayed(): boolean {
  return useQuery({ ...healthQuery, select: (health) => health.status }).data === 'delayed';
}
