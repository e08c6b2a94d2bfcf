import { z } from 'zod';

import { shortHash } from '@/utils/shortHash';

import { createSavedStore } from './savedStore';

import type { Story } from '@evenbrief/core/contract/story';

const FACTS_REMEMBERED = 2000;

/** In place of a visit, for facts that the reader went to look at and so need no announcing. */
export const LOOKED_UP = 0;

/** The facts that "Since you last looked" has dealt with, and the start of the visit when it did. */
export const useAnnouncedFacts = createSavedStore<{ facts: [mark: string, visit: number][] }>({
  name: 'announced-facts',
  version: 1,
  schema: () => z.object({ facts: z.array(z.tuple([z.string(), z.number()])) }),
  initial: () => ({ facts: [] }),
});

export const factMark = (storyId: string, fact: string): string => shortHash(`${storyId} ${fact}`);

export function noteAnnounced(stories: Pick<Story, 'id' | 'facts'>[], visit: number): void {
  const known = new Map(useAnnouncedFacts.getState().facts);
  const marks = stories
    .flatMap(({ id, facts }) => facts.map((fact) => factMark(id, fact)))
    .filter((mark) => (visit === LOOKED_UP ? known.get(mark) !== LOOKED_UP : !known.has(mark)));
  if (marks.length === 0) return;
  for (const mark of marks) known.set(mark, visit);
  useAnnouncedFacts.setState({ facts: [...known].slice(-FACTS_REMEMBERED) });
}
