import { LIMITS } from '../contract/limits.ts';
import { applyMutes, createMuteFilter } from './mutes.ts';
import { isInScope } from './scope.ts';
import { matchesTopic } from './topics.ts';

import type { Profile } from '../contract/profile.ts';
import type { Story } from '../contract/story.ts';

/** The stories that may interrupt this reader, as their mutes leave them. */
export function alertableStories<T extends Story>(
  stories: readonly T[],
  reader: Pick<Profile, 'scope' | 'country' | 'mutes' | 'topics'>
): T[] {
  const major = stories.filter(
    (story) => story.significance >= LIMITS.alertSignificance && isInScope(story, reader)
  );
  return applyMutes(major, createMuteFilter(reader.mutes)).filter(
    (story) =>
      reader.topics.length === 0 || reader.topics.some((label) => matchesTopic(story, label))
  );
}
