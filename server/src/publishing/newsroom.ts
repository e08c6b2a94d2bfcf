import { clusterArticlesJob } from '../clusters/clusterArticlesJob.ts';
import { editNewsJob } from '../editing/editNewsJob.ts';
import { publishStoriesJob } from './publishStoriesJob.ts';

import type { Job } from '../jobs/job.ts';

/** The jobs that turn stored articles into stories, in order. */
export const NEWSROOM: Job[] = [clusterArticlesJob, editNewsJob, publishStoriesJob];
