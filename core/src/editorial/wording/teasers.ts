import { anyPhrase } from '../text/wordList.ts';

const TEASER = anyPhrase(
  "here['’]s (?:what|why|how)",
  '(?:what|everything|all) (?:you need |we |to )+know',
  "you won['’]t believe",
  'what happened next'
);

/** Whether a title withholds its news to get a click. */
export function isTeaser(title: string): boolean {
  return TEASER.test(title) || /^(?:why|how|what)\b|\?/i.test(title);
}
