import { useMemo, useState } from 'react';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { addDays } from '@evenbrief/core/contract/time';

import { useVisits } from '@/stores/visits';

/** The days whose brief has run out during this visit. Each keeps its room, so that no row moves. */
export function useExpiredBriefDays(briefDays: string[], today: string): string[] {
  const visit = useVisits((visits) => visits.startedAt);
  const [listed, setListed] = useState({ visit, days: briefDays });
  if (listed.visit !== visit) setListed({ visit, days: briefDays });
  else if (briefDays.some((day) => !listed.days.includes(day))) {
    setListed({ visit, days: [...new Set([...listed.days, ...briefDays])] });
  }
  return useMemo(
    () => listed.days.filter((day) => day <= addDays(today, -LIMITS.briefDays)),
    [listed, today]
  );
}
