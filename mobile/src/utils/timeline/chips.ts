import { isInScope } from '@evenbrief/core/filtering/scope';

import type { TaggedStory } from '@/services/personal/mergeStories';

export const CHIPS = ['all', 'global', 'national', 'local', 'topic'] as const;

export type TimelineChip = (typeof CHIPS)[number];

export function isUnderChip(story: TaggedStory, chip: TimelineChip, country: string): boolean {
  if (chip === 'all') return true;
  if (chip === 'global' || chip === 'national') return isInScope(story, { scope: chip, country });
  return story.tags?.some((tag) => tag.kind === chip) ?? false;
}
