import { isInstruction } from './checks/instructions.ts';
import { splitSentences } from './text/sentences.ts';
import { allTerms, readSentence } from './text/terms.ts';

import type { Sentence } from './text/terms.ts';
import type { Report } from './types.ts';

/** What may be drafted from and quoted. Instructions to a model are no part of it. */
export interface ReportReading {
  title: Sentence | undefined;
  body: Sentence[];
  /** The title, then the body. */
  sentences: Sentence[];
  terms: ReadonlySet<string>;
}

const MAX_TEXT_LENGTH = 20_000;
const MAX_SENTENCE_LENGTH = 1200;

const readings = new WeakMap<Report, ReportReading>();

function readAll(sentences: string[]): Sentence[] {
  return sentences
    .map((sentence) => sentence.slice(0, MAX_SENTENCE_LENGTH))
    .filter((sentence) => sentence && !isInstruction(sentence))
    .map(readSentence);
}

export function readReport(report: Report): ReportReading {
  let reading = readings.get(report);
  if (!reading) {
    const titles = readAll([report.title.trim()]);
    const body = readAll(splitSentences(report.text.slice(0, MAX_TEXT_LENGTH)));
    const sentences = [...titles, ...body];
    reading = { title: titles[0], body, sentences, terms: allTerms(sentences) };
    readings.set(report, reading);
  }
  return reading;
}
