import { useQuery } from '@tanstack/react-query';

import { healthQuery } from '@/services/serverStatus';
import { formatMoment } from '@/utils/formatTime';

import { useToday } from '../useToday';

interface Freshness {
  /** When the server last read the publishers, in words. */
  updated: string | undefined;
  /** The server says that new stories are held up. An answer saved earlier does not count. */
  isDelayed: boolean;
}

export function useFreshness(): Freshness {
  const { data: health, dataUpdatedAt } = useQuery(healthQuery);
  const today = useToday();
  return {
    updated: health?.lastIngestAt ? formatMoment(health.lastIngestAt, today) : undefined,
    isDelayed: health?.status === 'delayed' && dataUpdatedAt > 0,
  };
}
