import { makeBriefsJob } from './briefs/makeBriefsJob.ts';
import { pollFeedsJob } from './feeds/pollFeedsJob.ts';
import { draftStoriesJob } from './stories/draftStoriesJob.ts';
import { groupArticlesJob } from './stories/groupArticlesJob.ts';

import type { Job } from './jobs/job.ts';

/** In the order in which news flows. */
export const PIPELINE: Job[] = [pollFeedsJob, groupArticlesJob, draftStoriesJob, makeBriefsJob];
