import { anyPhrase } from '@evenbrief/core/editorial/text/wordList';
import { isTeaser } from '@evenbrief/core/editorial/wording/teasers';
import { LRUCache } from 'lru-cache';

const LURID = anyPhrase(
  'naked|nude|topless|sex (?:toy|tape|act|doll)s?|romps?|orgy|onlyfans|porn star|mistress|love rat',
  'gruesome|grisly|horror(?! (?:film|movie|novel|series|game))|horrif\\w+|chilling|sickening|vile|depraved|twisted|evil|monster|pervert',
  'dismember\\w+|decapitat\\w+|cannibal\\w*|shocking|bombshell|bizarre|outrageous|heartbreaking'
);

const plainTitles = new LRUCache<string, boolean>({
  max: 5000,
  memoMethod: (title) => !isLurid({ title }) && !isTeaser(title),
});

export function isLurid({ title }: { title: string }): boolean {
  return LURID.test(title);
}

/** Whether a title just says what happened. */
export function isPlain({ title }: { title: string }): boolean {
  return plainTitles.memo(title);
}
