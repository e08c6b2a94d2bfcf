import { filterBrief } from '@evenbrief/core/filtering/briefMutes';

import { currentMuteFilter } from '@/stores/preferences';
import { heardTime } from '@/utils/briefTime';

import type { Brief } from '@evenbrief/core/contract/brief';
import type { FilteredBrief } from '@evenbrief/core/filtering/briefMutes';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';

export interface AudibleParts extends FilteredBrief {
  /** In whole seconds, of what will be heard. */
  lengthSec: number;
}

const known = new WeakMap<Brief, { filter: MuteFilter; parts: AudibleParts }>();

/** The brief without what is muted. Asked for at every tick, so kept until the mutes change. */
export function audibleParts(brief: Brief, filter = currentMuteFilter()): AudibleParts {
  const last = known.get(brief);
  if (last?.filter === filter) return last.parts;
  const filtered = filterBrief(brief, filter);
  const parts = {
    ...filtered,
    lengthSec: Math.round(heardTime(filtered.skipped, brief.durationSec)),
  };
  known.set(brief, { filter, parts });
  return parts;
}

export const isAllMuted = (brief: Brief, filter?: MuteFilter): boolean =>
  audibleParts(brief, filter).chapters.length === 0;
