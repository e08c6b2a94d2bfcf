import { readSentence } from './text/terms.ts';

import type { Sentence } from './text/terms.ts';
import type { Report } from './types.ts';

/** One thing that a fact asserts. Only `publisher`, if it has one, can support it. */
export interface Assertion {
  claim: Sentence;
  publisher?: string;
}

const REPORTED = '(?:has |have )?(?:report(?:s|ed)?|says|said|counted|valued|estimated|gave|puts?)';
const CREDIT_FORMS = [
  /^according to (?<name>[^,]+), (?<rest>.+)$/i,
  /^(?<rest>.+?),? (?:according to|as reported by) (?<name>[^,]+)$/i,
  new RegExp(`^(?<rest>.+), (?<name>[^,]+?) ${REPORTED}$`, 'i'),
  new RegExp(`^(?<name>[^,]+?) ${REPORTED} (?:that )?(?<rest>.+)$`, 'i'),
];
const CONTRAST = /; |,? (?:while|whereas|but|and) |, /g;

const bareName = (name: string): string =>
  name
    .toLowerCase()
    .replace(/^the /, '')
    .replace(/ news$/, '');

function readCredit(text: string, reports: Report[]): Required<Assertion> | null {
  for (const form of CREDIT_FORMS) {
    const { name, rest } = form.exec(text.replace(/\.$/, ''))?.groups ?? {};
    if (!name || !rest) continue;
    const credited = reports.find(({ publisher }) => bareName(publisher) === bareName(name));
    if (credited) return { claim: readSentence(`${rest}.`), publisher: credited.publisher };
  }
  return null;
}

/**
 * Reads a publisher's name as attribution, since a report rarely names its own publisher.
 * "The Post reported 12 deaths, while the Herald reported 14" makes two assertions.
 */
export function readAssertions(fact: string, reports: Report[]): Assertion[] {
  for (const { 0: joint, index } of fact.matchAll(CONTRAST)) {
    const first = readCredit(fact.slice(0, index), reports);
    const second = first && readCredit(fact.slice(index + joint.length), reports);
    if (first && second) return [first, second];
  }
  return [readCredit(fact, reports) ?? { claim: readSentence(fact) }];
}
