import { surveyBriefs } from './owedBriefs.ts';
import { SHORTEST_SEC } from './runningOrder.ts';
import { deadlineOf, todayOf } from './schedule.ts';

import type { Problem } from '../jobs/job.ts';
import type { PlanningContext } from './owedBriefs.ts';

function problem(code: string, description: string, editions: string[]): Problem[] {
  const message = `${description}: ${[...new Set(editions)].sort().join(', ')}.`;
  return editions.length > 0 ? [{ code, message, delaysStories: false }] : [];
}

export async function findBriefProblems(context: PlanningContext): Promise<Problem[]> {
  const now = context.now();
  const { owed, published } = await surveyBriefs(context);
  const late = owed
    .filter(
      ({ slot, daysAgo, current }) =>
        daysAgo === 0 && !current?.isAccurate && now > deadlineOf(slot)
    )
    .map(({ slot }) => slot.edition);
  const failed = owed.filter(({ order }) => order?.retryAt).map(({ slot }) => slot.edition);
  const lost = published.filter((brief) => !brief.hasAudio).map((brief) => brief.edition);
  const short = published
    .filter(
      (brief) => brief.durationSec < SHORTEST_SEC && brief.date === todayOf(brief.edition, now)
    )
    .map((brief) => `${brief.edition} (${brief.durationSec} s)`);

  return [
    ...problem('brief_late', "Today's brief is late", late),
    ...problem('brief_failed', 'A brief could not be made, and the log says why', failed),
    ...problem('brief_lost', "A brief's audio file is gone, and is being made again", lost),
    ...problem('brief_short', "Today's brief is short because the news ran out", short),
  ];
}
