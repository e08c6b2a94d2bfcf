import { dayOf } from '../days';
import { frontPage } from './frontPage';

import type { Update } from './catchUp';
import type { CardSize } from './frontPage';
import type { TaggedStory } from '@/services/personal/mergeStories';
import type { Withdrawal } from '@/stores/withdrawnStories';

export type SectionName = 'top' | 'rest' | 'corrections' | 'updates' | 'missed';

/** A row's place among those that join into one card. */
export interface Place {
  isFirst: boolean;
  isLast: boolean;
}

type RowContent =
  | { kind: 'notes' | 'since' }
  | { kind: 'day' | 'brief' | 'expired-brief'; day: string }
  | { kind: 'section'; section: SectionName }
  | { kind: 'story'; story: TaggedStory; size: CardSize }
  | { kind: 'correction'; story: TaggedStory }
  | { kind: 'withdrawal'; withdrawal: Withdrawal }
  | ({ kind: 'update' } & Update<TaggedStory>)
  | { kind: 'missed'; story: TaggedStory; laterCount: number }
  | { kind: 'end-of-missed'; sinceDay: string }
  | { kind: 'end-of-today'; storyCount: number };

export type TimelineRow = RowContent & { key: string; place?: Place };

/** The banner and notices. Always the first row, so that the list anchors on it at the top. */
export const NOTES_ROW: TimelineRow = { key: 'notes', kind: 'notes' };

const joined = (rows: TimelineRow[]): TimelineRow[] =>
  rows.map((row, index) => ({
    ...row,
    place: { isFirst: index === 0, isLast: index === rows.length - 1 },
  }));

const headed = (section: SectionName, scope: string, rows: TimelineRow[]): TimelineRow[] =>
  rows.length > 0 ? [{ key: `${section} ${scope}`, kind: 'section', section }, ...rows] : [];

function storyRows(day: string, stories: TaggedStory[], isHeadlinesOnly: boolean): TimelineRow[] {
  const sized = (group: TaggedStory[], size: CardSize): TimelineRow[] =>
    group.map((story) => ({ key: `story ${story.id}`, kind: 'story', story, size }));
  const { top, rest } = frontPage(stories);
  const lead = sized(top.slice(0, 1), isHeadlinesOnly ? 'lead-headline' : 'lead');
  const others = isHeadlinesOnly
    ? joined(sized(top.slice(1), 'headline'))
    : sized(top.slice(1), 'top');
  return [
    ...headed('top', day, [...lead, ...others]),
    ...headed('rest', day, joined(sized(rest, isHeadlinesOnly ? 'headline' : 'rest'))),
  ];
}

interface DaySources {
  /** Newest first. */
  stories: TaggedStory[];
  briefDays: string[];
  /** Days whose brief ran out at midnight while it was in the list. */
  expiredBriefDays: string[];
  today: string;
  /** Whether a line closes today. The server cannot vouch for stories that the phone writes. */
  closesToday: boolean;
  isHeadlinesOnly: boolean;
}

/** A front page for each day, newest first. */
export function dayRows(sources: DaySources): TimelineRow[] {
  const { stories, briefDays, expiredBriefDays, today } = sources;
  const days = new Map<string, TaggedStory[]>(
    [today, ...briefDays, ...expiredBriefDays].map((day) => [day, []])
  );
  for (const story of stories) {
    // A phone whose clock runs slow must not grow a section for tomorrow.
    const [day = today] = [dayOf(story.publishedAt), today].sort();
    if (!days.get(day)?.push(story)) days.set(day, [story]);
  }

  return [...days]
    .sort(([a], [b]) => (a < b ? 1 : -1))
    .flatMap(([day, ofDay]): TimelineRow[] => {
      const body = storyRows(day, ofDay, sources.isHeadlinesOnly);
      const key = `brief ${day}`;
      if (briefDays.includes(day)) body.unshift({ key, kind: 'brief', day });
      else if (expiredBriefDays.includes(day)) body.unshift({ key, kind: 'expired-brief', day });
      if (day === today && sources.closesToday) {
        body.push({ key: `end ${day}`, kind: 'end-of-today', storyCount: ofDay.length });
      }
      return body.length > 0 ? [{ key: `day ${day}`, kind: 'day', day }, ...body] : [];
    });
}

export interface CatchUp {
  withdrawals: Withdrawal[];
  corrected: TaggedStory[];
  updates: Update<TaggedStory>[];
  missed: { story: TaggedStory; laterCount: number }[];
  /** The first day that `missed` covers. */
  sinceDay: string;
}

/** "Since you last looked", or no rows at all when there is nothing to say. */
export function catchUpRows(catchUp: CatchUp): TimelineRow[] {
  const { withdrawals, corrected, updates, missed, sinceDay } = catchUp;
  const rows = [
    ...headed('corrections', 'since', [
      ...withdrawals.map((withdrawal, index): TimelineRow => ({
        key: `withdrawal ${index}`,
        kind: 'withdrawal',
        withdrawal,
      })),
      ...corrected.map((story): TimelineRow => ({
        key: `correction ${story.id}`,
        kind: 'correction',
        story,
      })),
    ]),
    ...headed(
      'updates',
      'since',
      joined(updates.map((each) => ({ key: `update ${each.story.id}`, kind: 'update', ...each })))
    ),
    ...headed(
      'missed',
      'since',
      joined(missed.map((each) => ({ key: `missed ${each.story.id}`, kind: 'missed', ...each })))
    ),
  ];
  if (missed.length > 0) rows.push({ key: 'end of missed', kind: 'end-of-missed', sinceDay });
  return rows.length > 0 ? [{ key: 'since', kind: 'since' }, ...rows] : [];
}
