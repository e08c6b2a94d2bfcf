import { readWithModel } from './meaningCheck.ts';
import { entailmentOdds } from './support.ts';

import type { Wording } from '../../stories/grouping/cluster.ts';
import type { ModelThread } from '../modelThread.ts';

/** The log odds that each of two reports is about the other's title. They are low even for one event. */
export type ReportComparer = (a: Wording, b: Wording) => Promise<number>;

const OPENING_LENGTH = 200;

const openingOf = (text: string): string =>
  text.length > OPENING_LENGTH ? text.slice(0, OPENING_LENGTH).replace(/\s\S*$/, '') : text;

export function createReportComparer(thread: ModelThread): ReportComparer {
  async function isAbout({ title, text }: Wording, other: Wording): Promise<number> {
    const chances = await readWithModel(thread, {
      passage: `${openingOf(title)}. ${openingOf(text)}`,
      claim: `This text is about this: ${openingOf(other.title)}`,
    });
    return entailmentOdds(chances);
  }

  return async (a, b) => ((await isAbout(a, b)) + (await isAbout(b, a))) / 2;
}
