import { wordRoots } from '../localModels/wordRoots.ts';
import { labelsOf } from '../news/labels.ts';

import type { EditorData } from '@evenbrief/server/editing/prompt';

type Item = EditorData['groups'][number]['items'][number];
type Story = EditorData['stories'][number];

interface News {
  items: number[];
  event: string;
  story: string | null;
  thread: string | null;
  category: string;
  country: string | null;
  scope: string;
  consequence: number;
}

export interface EditorAnswer {
  new: News[];
  update: News[];
  same: { items: number[]; story: string }[];
  wait: number[];
  skip: number[];
}

const SAME_EVENT_OVERLAP = 0.45;
/** With no idea of what matters, it goes by the number of newsrooms. */
const CONSEQUENCE = { least: 2, most: 9 };

const wordingOf = ({ title, text = '' }: Item): string => `${title} ${text}`;
const storyWording = ({ event, facts = [] }: Story): string => [event, ...facts].join(' ');
const numbersOf = (items: Item[]): number[] => items.map(({ n }) => n);
const figuresIn = (text: string): string[] => text.match(/\d[\d,.]*\d|\d/g) ?? [];

function overlaps(a: string, b: string, share = SAME_EVENT_OVERLAP): boolean {
  const [ours, theirs] = [wordRoots(a), wordRoots(b)];
  const shared = ours.intersection(theirs).size;
  return shared > 2 && shared >= share * Math.min(ours.size, theirs.size);
}

/** A group stays whole, apart from items that share hardly a word with the rest. */
function splitGroup(items: Item[]): Item[][] {
  const parts: Item[][] = [];
  for (const item of items) {
    const part = parts.find((each) => overlaps(each.map(wordingOf).join(' '), wordingOf(item), 0));
    if (part) part.push(item);
    else parts.push([item]);
  }
  return parts;
}

/** The fictional news carries its own labels. A story's `event` is the title of one of its reports. */
function judgeFiction(answer: EditorAnswer, items: Item[], stories: Story[]): void {
  const turns = items.filter(({ title }) => labelsOf(title)?.turn);
  const event = (turns.at(-1) ?? items[0])?.title ?? '';
  const labels = labelsOf(event);
  if (!labels || labels.skip || labels.scope === 'local') {
    answer.skip.push(...numbersOf(items));
    return;
  }
  const { key, thread = null, category, country, scope, consequence } = labels;
  const story = stories.find((each) => labelsOf(each.event)?.key === key)?.id ?? null;
  const news = { event, story, thread, category, country, scope, consequence };
  if (!story) answer.new.push({ ...news, items: numbersOf(items) });
  else {
    answer.update.push({ ...news, items: numbersOf(turns) });
    answer.same.push({ story, items: numbersOf(items.filter((item) => !turns.includes(item))) });
  }
}

/** Other news is one event if it shares enough words, and a turn if a title has a new figure. */
function judgeByOverlap(
  answer: EditorAnswer,
  items: Item[],
  story: Story | undefined,
  covered: string[]
): void {
  const reaches = items.map(({ by }) => by.slice(by.lastIndexOf(' ') + 1));
  const countries = new Set(reaches.filter((reach) => reach !== 'local'));
  const [only = ''] = countries.size === 1 ? countries : [];
  if (!story && countries.size <= 1 && only !== 'global' && !covered.includes(only)) {
    answer.skip.push(...numbersOf(items));
    return;
  }
  const told = figuresIn(story ? storyWording(story) : '');
  const turns = items.filter(
    ({ title }) => story && figuresIn(title).some((figure) => !told.includes(figure))
  );
  const newsrooms = new Set(items.map(({ by }) => by)).size;
  const news = {
    event: (turns.at(-1) ?? items[0])?.title ?? '',
    story: story?.id ?? null,
    thread: null,
    category: '',
    country: covered.includes(only) ? only : null,
    scope: covered.includes(only) ? 'national' : 'global',
    consequence: Math.min(CONSEQUENCE.most, CONSEQUENCE.least + newsrooms),
  };
  if (!story) answer.new.push({ ...news, items: numbersOf(items) });
  else {
    answer.update.push({ ...news, items: numbersOf(turns) });
    const rest = items.filter((item) => !turns.includes(item));
    answer.same.push({ story: story.id, items: numbersOf(rest) });
  }
}

export function editNews({ groups, stories, countries }: EditorData): EditorAnswer {
  const answer: EditorAnswer = { new: [], update: [], same: [], wait: [], skip: [] };
  const fiction = groups.flatMap(({ items }) => items).filter(({ title }) => labelsOf(title));
  for (const items of Map.groupBy(fiction, ({ title }) => labelsOf(title)?.key).values()) {
    judgeFiction(answer, items, stories);
  }

  const events: { items: Item[]; story: Story | undefined }[] = [];
  const parts = groups.flatMap((group) =>
    splitGroup(group.items.filter((item) => !fiction.includes(item))).map((items) => ({
      items,
      before: group.before ?? [],
    }))
  );
  for (const { items, before } of parts) {
    const isLike = (text: string): boolean => items.some((item) => overlaps(wordingOf(item), text));
    const roots = wordRoots(items.map(wordingOf).join(' '));
    const story =
      stories.findLast(
        (each) => before.includes(each.id) && roots.intersection(wordRoots(each.event)).size > 1
      ) ?? stories.findLast((each) => isLike(storyWording(each)));
    const known = events.find((event) =>
      story ? event.story === story : event.items.some((item) => isLike(wordingOf(item)))
    );
    if (known) known.items.push(...items);
    else events.push({ items, story });
  }
  for (const { items, story } of events) judgeByOverlap(answer, items, story, countries);
  return answer;
}
