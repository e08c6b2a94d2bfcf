import { storySchema } from '@evenbrief/core/contract/story';

import { request } from '../api';

import type { ApiError } from '../api';
import type { Story } from '@evenbrief/core/contract/story';
import type { UseQueryOptions } from '@tanstack/react-query';

export const STORIES_KEY = ['story'];

/** Asks that a muted publisher's lines be left for the phone to hide, so an unmute works offline. */
export const WHOLE_STORIES = { sources: 'all' };

/** For a story that is not on the phone. Asking for one that is would reveal what is being read. */
export function storyQuery(id: string): UseQueryOptions<Story, ApiError> {
  return {
    queryKey: [...STORIES_KEY, id],
    queryFn: ({ signal }) =>
      request({
        path: `/stories/${encodeURIComponent(id)}`,
        params: WHOLE_STORIES,
        schema: storySchema,
        signal,
      }),
  };
}
