import { threadSchema } from '@evenbrief/core/contract/story';

import { request } from '../api';
import { queryClient } from '../queryClient';
import { storyQuery, WHOLE_STORIES } from './storyQuery';

import type { ApiError } from '../api';
import type { Thread } from '@evenbrief/core/contract/story';
import type { UseQueryOptions } from '@tanstack/react-query';

export const THREADS_KEY = ['thread'];

export function threadQuery(id: string): UseQueryOptions<Thread, ApiError> {
  return {
    queryKey: [...THREADS_KEY, id],
    async queryFn({ signal }) {
      const path = `/threads/${encodeURIComponent(id)}`;
      const thread = await request({ path, params: WHOLE_STORIES, schema: threadSchema, signal });
      // Its stories then open at once, those older than the saved week too.
      thread.stories.forEach((story) =>
        queryClient.setQueryData(storyQuery(story.id).queryKey, story)
      );
      return thread;
    },
    // The page must not call a story the latest when the Timeline has a later one.
    staleTime: 0,
  };
}
