import { writeStories } from '../editorial/writeStories.ts';
import { ModelError } from '../model/modelClient.ts';

import type { Headline } from '../contract/places.ts';
import type { Assignment, AssignmentResult, CheckedStory } from '../editorial/types.ts';
import type { ModelClient } from '../model/modelClient.ts';
import type { Share } from './batches.ts';

export interface DraftedShare {
  share: Share;
  stories: CheckedStory[];
  /** The headlines that need never be sent again. */
  handled: Headline[];
}

const assignmentFor = ({ backlog, sent, recent, maxStories }: Share): Assignment => ({
  subject: backlog.subject,
  maxStories,
  reports: sent.map(({ excerpt, ...source }) => ({ ...source, text: excerpt })),
  recent: recent.map(({ id, headline, facts }) => ({ id, headline, facts })),
});

/** A headline is done with when it is in a story, or the model had room for it and passed it over. */
function handledHeadlines(
  { sent, maxStories }: Share,
  { stories, refusals, unanswered }: AssignmentResult,
  wasCutOff: boolean
): Headline[] {
  const used = new Set(stories.flatMap(({ sources }) => sources.map(({ url }) => url)));
  const hadNoRoom = unanswered || wasCutOff || stories.length >= maxStories;
  // Refused drafts took up room too, and were most likely of the leading headlines.
  const passedOver = hadNoRoom ? 0 : refusals.length > 0 ? maxStories : sent.length;
  return sent.filter(({ url }, index) => used.has(url) || index < passedOver);
}

/** Spends one call on a batch. Rejects with a `ModelError`, also when nothing could be read. */
export async function draftBatch(
  batch: Share[],
  client: ModelClient,
  signal: AbortSignal
): Promise<DraftedShare[]> {
  let wasCutOff = false;
  const model: ModelClient = {
    async complete(request) {
      const answer = await client.complete(request);
      wasCutOff = !!answer.isCutOff;
      return answer;
    },
  };
  // A repair would cost a second call.
  const results = await writeStories(batch.map(assignmentFor), { model, repair: false, signal });
  const drafted = results.flatMap((result, index) => {
    const share = batch[index];
    if (!share) return [];
    return { share, stories: result.stories, handled: handledHeadlines(share, result, wasCutOff) };
  });
  if (drafted.some(({ handled }) => handled.length > 0)) return drafted;
  throw new ModelError(wasCutOff ? 'too-large' : 'bad-answer', 'The answer held no whole story.');
}
