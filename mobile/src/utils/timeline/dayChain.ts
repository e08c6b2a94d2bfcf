import type { DayPage } from '@/services/timeline/savedDays';
import type { Story } from '@evenbrief/core/contract/story';

interface DayChain {
  /** Today and the older days in reach, newest first, whether or not they have loaded. */
  days: string[];
  /** The day that scrolling further would add. */
  nextDay: string | null;
}

/** Follows `olderDay` from today back to `oldest`. Saved days bridge one that has not loaded. */
export function followDays(
  pages: ReadonlyMap<string, DayPage>,
  today: string,
  oldest: string
): DayChain {
  const newestFirst = [...pages.keys()].sort().reverse();
  const dayBefore = (day: string): string | null => {
    const page = pages.get(day);
    return page ? page.olderDay : (newestFirst.find((saved) => saved < day) ?? null);
  };
  const days: string[] = [];
  let nextDay: string | null = today;
  while (nextDay && nextDay >= oldest) {
    days.push(nextDay);
    nextDay = dayBefore(nextDay);
  }
  return { days, nextDay };
}

/** After a time-zone change, two days can hold one story. The later answer wins. */
export function storiesOf(pages: DayPage[]): Story[] {
  const stories = [...pages]
    .sort((a, b) => a.fetchedAt - b.fetchedAt)
    .flatMap((page) => page.stories);
  return [...new Map(stories.map((story) => [story.id, story])).values()];
}
