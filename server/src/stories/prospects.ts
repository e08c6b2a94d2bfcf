import { anyPhrase } from '@evenbrief/core/editorial/text/wordList';

/** What follows one of these has not happened yet. */
export const PROSPECT = anyPhrase(
  'could|may(?! \\d)(?<!(?:\\d|in|last|since|theresa|brian|james|mrs?) may)|might|would|will|if|set to|poised|expected|likely|risks?|faces?|facing|brink|fears?',
  'calls? for|urges?|demands?|warns?|threatens?|denies'
);
const PREVIEW = anyPhrase(
  'ahead of|verge|looms?|looming|awaits?|(?:bid|attempt|plans?|prepares?|seeks?|aims?|vows?|due|about) to|on (?:course|track)'
);
/** "Senate to vote on treaty": a title's future tense. */
const TITLE_FUTURE =
  /^(?:\p{Lu}\S* ){1,4}(?:\p{Ll}+ )?(?<!(?:s|ed) )to (?:\p{Ll}|\p{Lu}(?!.* \p{Ll}{5}))/u;
/** What comes after these is a consequence or a comment, and says nothing of the news itself. */
const AFTERTHOUGHT = /(?<=^.{25,})(?:, | and | as | but | that | which ).*| after .*/s;

/** Whether a title or sentence looks ahead to something, and does not report it. */
export function isProspect(text: string): boolean {
  const main = text.replace(AFTERTHOUGHT, '');
  return PROSPECT.test(main) || PREVIEW.test(main) || TITLE_FUTURE.test(main) || text.endsWith('?');
}
