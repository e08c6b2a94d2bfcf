import { isBoilerplate } from './checks/boilerplate.ts';
import { isInstruction } from './checks/instructions.ts';
import { splitSentences } from './text/sentences.ts';
import { allTerms, readSentence } from './text/terms.ts';

import type { Sentence } from './text/terms.ts';
import type { Report } from './types.ts';

export interface SourceSentence extends Sentence {
  report: Report;
  /** Its place among the report's sentences, of which the title is the first. */
  position: number;
  /** The publisher's own words, which stay when `text` is given a weekday for "tomorrow". */
  original: string;
}

/** What may be drafted from and quoted. Boilerplate and instructions to a model are left out. */
export interface ReportReading {
  title: SourceSentence | undefined;
  body: SourceSentence[];
  /** The title, then the body. */
  sentences: SourceSentence[];
  terms: ReadonlySet<string>;
}

const MAX_TEXT_LENGTH = 20_000;
const MAX_SENTENCE_LENGTH = 1200;

const readings = new WeakMap<Report, ReportReading>();

const usable = (sentences: string[]): string[] =>
  sentences
    .map((sentence) => sentence.slice(0, MAX_SENTENCE_LENGTH))
    .filter((sentence) => sentence && !isInstruction(sentence) && !isBoilerplate(sentence));

export function readReport(report: Report): ReportReading {
  let reading = readings.get(report);
  if (!reading) {
    const titles = usable([report.title.trim()]);
    const sentences = [
      ...titles,
      ...usable(splitSentences(report.text.slice(0, MAX_TEXT_LENGTH))),
    ].map((text, position) => ({ ...readSentence(text), report, position, original: text }));
    reading = {
      title: titles.length > 0 ? sentences[0] : undefined,
      body: sentences.slice(titles.length),
      sentences,
      terms: allTerms(sentences),
    };
    readings.set(report, reading);
  }
  return reading;
}

export const newestFirst = (
  a: Pick<Report, 'publishedAt'>,
  b: Pick<Report, 'publishedAt'>
): number => Date.parse(b.publishedAt) - Date.parse(a.publishedAt) || 0;

/** Whether a sentence opens with a pronoun or a quotation, whose owner an earlier one names. */
export const leansBack = (text: string): boolean =>
  /^(?:["“]|(?:He|She|It|They|His|Her|Its|Their|This|That|These)\b)/.test(text);
