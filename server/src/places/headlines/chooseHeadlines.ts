import { DAY_MS } from '@evenbrief/core/contract/time';
import { splitSentences } from '@evenbrief/core/editorial/text/sentences';
import { countShared } from '@evenbrief/core/editorial/text/terms';
import { foldedWords } from '@evenbrief/core/filtering/phrases';

import type { Candidate } from './recentNews.ts';
import type { Headline, Headlines } from '@evenbrief/core/contract/places';
import type { MuteFilter } from '@evenbrief/core/filtering/mutes';

const MAX_HEADLINES = 20;
const EXCERPT_LENGTH = 600;
const HALF_LIFE_MS = 2 * DAY_MS;
/** The share of word pairs from which one text counts as a copy of another. */
const COPY_SHARE = 0.8;
/** A shorter text, such as "Read more", can be shared by unrelated articles. */
const MIN_COPIED_PAIRS = 10;

/** Whole sentences where possible, since half of one can say the opposite. */
function excerptOf(text: string): string {
  if (text.length <= EXCERPT_LENGTH) return text;
  let end = 0;
  for (const sentence of splitSentences(text)) {
    const next = text.indexOf(sentence, end) + sentence.length;
    if (next > EXCERPT_LENGTH) break;
    end = next;
  }
  return text.slice(0, end || Math.max(0, text.lastIndexOf(' ', EXCERPT_LENGTH))).trimEnd();
}

function wordPairs(text: string): Set<string> {
  const words = foldedWords(text);
  return new Set(words.map((word, index) => `${words[index - 1] ?? ''} ${word}`));
}

interface Fingerprint {
  publisher: string;
  title: Set<string>;
  text: Set<string>;
}

function isCopy(a: Fingerprint, b: Fingerprint): boolean {
  const titleShare = countShared(a.title, b.title) / Math.max(a.title.size, b.title.size);
  if (titleShare === 1) return true;
  // One publisher may put the same blurb under every title.
  if (a.publisher === b.publisher && titleShare === 0) return false;
  const shorter = Math.min(a.text.size, b.text.size);
  return shorter >= MIN_COPIED_PAIRS && countShared(a.text, b.text) >= COPY_SHARE * shorter;
}

/** The best few by relevance and age, each report once, without what the reader has muted. */
export function chooseHeadlines(candidates: Candidate[], mutes: MuteFilter, now: Date): Headlines {
  const score = ({ relevance, publishedAt }: Candidate): number =>
    relevance * 0.5 ** ((now.getTime() - publishedAt.getTime()) / HALF_LIFE_MS);
  const headlines: Headline[] = [];
  const chosen: Fingerprint[] = [];
  let mutedCount = 0;

  for (const { publisher, title, text, url, publishedAt } of candidates.toSorted(
    (a, b) => score(b) - score(a)
  )) {
    if (mutes.mutesPublisher(publisher) || mutes.mutesText(title)) {
      mutedCount++;
      continue;
    }
    const print = {
      publisher,
      title: wordPairs(title.replace(publisher, '')),
      text: wordPairs(text),
    };
    if (chosen.some((other) => isCopy(print, other))) continue;
    chosen.push(print);
    headlines.push({
      publisher,
      title,
      excerpt: excerptOf(text),
      url,
      publishedAt: publishedAt.toISOString(),
    });
    if (headlines.length === MAX_HEADLINES) break;
  }
  return { headlines, mutedCount };
}
