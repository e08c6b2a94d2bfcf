import { isInScope } from '@evenbrief/core/filtering/scope';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { Coverage } from '@evenbrief/core/filtering/scope';

export const CHIPS = ['all', 'global', 'national', 'local', 'topic'] as const;

export type TimelineChip = (typeof CHIPS)[number];

export function isUnderChip(story: TaggedStory, chip: TimelineChip, country: string): boolean {
  if (chip === 'all') return true;
  if (chip === 'global' || chip === 'national') return isInScope(story, { scope: chip, country });
  return story.tags?.some((tag) => tag.kind === chip) ?? false;
}

/** Local and Topics show what the phone wrote or tagged, which the server cannot vouch for. */
export const isOwnChip = (chip: TimelineChip): chip is 'local' | 'topic' =>
  chip === 'local' || chip === 'topic';

/**
 * Why the reader's coverage rules a chip out, if it does. The few stories that belong under both
 * Global and National would otherwise pass for all there is.
 */
export function whyChipIsOff(
  chip: TimelineChip,
  { scope, lacksCountry }: { scope: Coverage['scope']; lacksCountry: boolean }
): 'globalOff' | 'nationalOff' | 'uncovered' | undefined {
  if (chip === 'global' && scope === 'national') return 'globalOff';
  if (chip === 'national' && scope === 'global') return lacksCountry ? 'uncovered' : 'nationalOff';
  return undefined;
}
