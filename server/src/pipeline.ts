import { makeBriefsJob } from './briefs/makeBriefsJob.ts';
import { pollFeedsJob } from './feeds/pollFeedsJob.ts';
import { draftStoriesJob } from './stories/draftStoriesJob.ts';
import { groupArticlesJob } from './stories/groupArticlesJob.ts';

import type { Job } from './jobs/job.ts';

/** The jobs that turn stored articles into stories. */
export const NEWSROOM: Job[] = [groupArticlesJob, draftStoriesJob];

/** In the order in which news flows. */
export const PIPELINE: Job[] = [pollFeedsJob, ...NEWSROOM, makeBriefsJob];
