import { hash } from 'node:crypto';

import { HOUR_MS } from '@evenbrief/core/contract/time';

import { reportsLike, SAME_SUBJECT } from '../mainThread.ts';
import { bringsNews, knowledgeOf } from '../novelty.ts';

import type { Development } from '../../storage/schema/events.ts';
import type { EventReport } from '../eventReports.ts';

/** New facts update a story for this long. Later ones make a story that follows it. */
export const UPDATE_WINDOW_MS = 12 * HOUR_MS;

export interface Part {
  id: string;
  reports: EventReport[];
  stored: Development | undefined;
  /** The event's reports from before this part began. */
  earlier: EventReport[];
}

export function isAdmitted({ status }: Pick<Development, 'status'>): boolean {
  return !['new', 'passed-over', 'refused'].includes(status);
}

const isNear = ({ happenedAt }: Development, time: number): boolean =>
  Math.abs(time - happenedAt.getTime()) < UPDATE_WINDOW_MS;

/** The developments that keep their reports, weightiest first. */
function anchorsOf(stored: Development[]): Development[] {
  const admitted = stored.filter(isAdmitted).sort((a, b) => b.score - a.score);
  const anchors = admitted.filter(({ status }) => status !== 'admitted');
  // When two events prove to be one, a story that is not yet written gives way to its twin.
  for (const unwritten of admitted.filter(({ status }) => status === 'admitted')) {
    if (!anchors.some((anchor) => isNear(anchor, unwritten.happenedAt.getTime())))
      anchors.push(unwritten);
  }
  return anchors;
}

/** Events that merged late can have several stories at once, each on its own side of the news. */
function closestAnchor(
  report: EventReport,
  reports: EventReport[],
  anchors: Development[]
): Development | undefined {
  const near = anchors.filter((anchor) => isNear(anchor, report.at));
  if (near.length < 2) return near[0];
  const ownerOf = ({ id }: EventReport): Development | undefined =>
    near.find((anchor) => id in anchor.reports);
  const [closest] = reportsLike(report, reports.filter(ownerOf), SAME_SUBJECT);
  return closest ? ownerOf(closest) : near[0];
}

/**
 * Divides an event's reports, given oldest first, among its developments. Only the reports' own
 * dates matter, so a backlog divides as it would have done live.
 */
export function splitEvent(reports: EventReport[], stored: Development[]): Part[] {
  const anchors = anchorsOf(stored);
  const oldestFirst = anchors.toSorted((a, b) => a.happenedAt.getTime() - b.happenedAt.getTime());
  const knowledge = knowledgeOf(anchors);
  let open: { id: string; until: number } | undefined;

  function partId(report: EventReport): string {
    const anchor =
      anchors.find((each) => report.id in each.reports) ?? closestAnchor(report, reports, anchors);
    if (anchor) return anchor.id;
    const earlier = oldestFirst.findLast(({ happenedAt }) => happenedAt.getTime() < report.at);
    const isUnplaced = !stored.some((each) => report.id in each.reports);
    if (earlier && isUnplaced && knowledge.length > 0 && !bringsNews(report, knowledge))
      return earlier.id;
    if (!open || report.at >= open.until) {
      open = { id: hash('sha256', report.url).slice(0, 16), until: report.at + UPDATE_WINDOW_MS };
    }
    return open.id;
  }

  const parts = new Map([
    ...anchors.map(({ id }): [string, EventReport[]] => [id, []]),
    ...Map.groupBy(reports, partId),
  ]);
  return [...parts].map(([id, members]) => ({
    id,
    reports: members,
    earlier: reports.filter(({ at }) => at < (members[0]?.at ?? 0)),
    stored: stored.find((each) => each.id === id),
  }));
}
