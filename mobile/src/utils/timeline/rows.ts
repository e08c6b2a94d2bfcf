import { dayOf } from '../days';

import type { TaggedStory } from '@/services/personal/mergeStories';

export type TimelineRow = { key: string } & (
  | { kind: 'notes' }
  | { kind: 'day' | 'brief'; day: string }
  | { kind: 'story'; story: TaggedStory }
  /** `storiesToday` is null when the line marks the last visit rather than the end of today. */
  | { kind: 'caught-up'; storiesToday: number | null }
);

interface RowSources {
  /** Newest first. */
  stories: TaggedStory[];
  briefDays: string[];
  today: string;
  /** Until the server has answered for today, nobody can say that the reader is caught up. */
  hasToday: boolean;
  /** When the newest story of the reader's previous visit was published. */
  lastVisit: string | null;
}

/** The banner and notices. Always the first row, so that the list anchors on it at the top. */
export const NOTES_ROW: TimelineRow = { key: 'notes', kind: 'notes' };

const storyRows = new WeakMap<TaggedStory, TimelineRow>();

/** The same row for the same story, so that the list leaves its cell alone. */
function storyRow(story: TaggedStory): TimelineRow {
  const row = storyRows.get(story) ?? { key: `story ${story.id}`, kind: 'story', story };
  storyRows.set(story, row);
  return row;
}

export function buildRows({
  stories,
  briefDays,
  today,
  hasToday,
  lastVisit,
}: RowSources): TimelineRow[] {
  const sections = new Map<string, TaggedStory[]>([today, ...briefDays].map((day) => [day, []]));
  for (const story of stories) {
    // A phone whose clock runs slow must not grow a section for tomorrow.
    const [day = today] = [dayOf(story.publishedAt), today].sort();
    if (!sections.get(day)?.push(story)) sections.set(day, [story]);
  }

  const firstSeen = stories.find((story) => lastVisit && story.publishedAt <= lastVisit);
  const marksLastVisit = firstSeen !== undefined && firstSeen !== stories[0];

  const rows = [NOTES_ROW];
  for (const [day, ofDay] of [...sections].sort(([a], [b]) => (a < b ? 1 : -1))) {
    const body: TimelineRow[] = [];
    if (briefDays.includes(day)) body.push({ key: `brief ${day}`, kind: 'brief', day });
    for (const story of ofDay) {
      if (marksLastVisit && story === firstSeen) {
        (story === ofDay[0] ? rows : body).push(caughtUpRow(null));
      }
      body.push(storyRow(story));
    }
    if (day === today && hasToday && !marksLastVisit) body.push(caughtUpRow(ofDay.length));
    if (body.length > 0) rows.push({ key: `day ${day}`, kind: 'day', day }, ...body);
  }
  return rows;
}

function caughtUpRow(storiesToday: number | null): TimelineRow {
  return { key: 'caught-up', kind: 'caught-up', storiesToday };
}
