import { isAttributed } from '../checks/attribution.ts';
import { isInstruction } from '../checks/instructions.ts';
import { withoutQuotations } from '../text/quotations.ts';
import { readSentence } from '../text/terms.ts';
import { anyPhrase } from '../text/wordList.ts';
import { isTeaser } from './teasers.ts';

const JUDGEMENT = anyPhrase(
  'shocking|stunning|outrageous|disgraceful|horrific|slams?|slammed|disastrous|reckless'
);
const SPECULATION = /\b(?:could|might|may|likely|perhaps|probably)\b/;

export function readsAsOpinion(text: string): boolean {
  return JUDGEMENT.test(withoutQuotations(text));
}

export function wordingFault(text: string): string | null {
  const sentence = readSentence(text);
  const own = withoutQuotations(text);
  if (sentence.terms.size < 2 || text.length > 300) return 'Write one short, whole sentence.';
  if (isInstruction(text) || /https?:|<\/?\w|\?$|(?:…|\.\.\.)\W*$/.test(text))
    return 'This is not a fact.';
  if (/^(?:He|She|It|They|This|These|His|Her|Their|But)\b/.test(text)) return 'Name the subject.';
  if (/\b(?:[Ww]e|[Oo]ur|[Yy]our?)\b/.test(own)) return 'Write in the third person.';
  if (readsAsOpinion(text)) return 'Leave out judgement.';
  return SPECULATION.test(own) && !isAttributed(sentence) ? 'Leave out speculation.' : null;
}

export function headlineFault(text: string): string | null {
  return wordingFault(text) ?? (isTeaser(text) ? 'The headline is a teaser.' : null);
}
