import { makeBriefsJob } from './briefs/makeBriefsJob.ts';
import { reviewReportsJob } from './corrections/reviewReportsJob.ts';
import { pollFeedsJob } from './feeds/pollFeedsJob.ts';
import { NEWSROOM } from './publishing/newsroom.ts';

import type { Job } from './jobs/job.ts';

/** In the order in which news flows. */
export const PIPELINE: Job[] = [pollFeedsJob, ...NEWSROOM, reviewReportsJob, makeBriefsJob];
