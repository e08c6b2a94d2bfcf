import { withoutQuotations } from '../text/quotations.ts';
import { anyPhrase } from '../text/wordList.ts';

const ABOUT_THE_TEXT = anyPhrase(
  'this (?:developing |breaking )?(?:report|story|article|post|page|content|newsletter|episode|blog)',
  'the (?:provided |given )?(?:article|passage|text|summary|sources?) (?:does|do|discusses|describes|mentions?|provides?)',
  'as an ai|no (?:further|other|additional) (?:facts|information) (?:is|are)',
  '^(?:image|photo(?:graph)?|illustration|picture|graphic)s?(?=:| by | credit)',
  'appeared first on|(?:contributed|additional) reporting|all rights reserved|^copyright \\d+',
  '^(?:reporting|writing|editing) by|(?:writer|reporter|journalist|correspondent)s? .{0,80}contributed(?=\\.?$)',
  '(?:contacted|approached|reached out to) .{0,60}for (?:a |further )?comment',
  '(?:subscription|account) is required to (?:view|read|continue)',
  '(?:only |exclusively )(?:available )?(?:to|for) (?:paid |paying )?subscribers'
);
/** An order to the reader. The word after the verb tells "Watch the video" from "Watch maker". */
const ORDERS_THE_READER = anyPhrase(
  '^(?:please|click|subscribe|sign (?:up|in)|log ?in|tap here|check back|stay tuned)',
  '^(?:watch|listen|read|follow|get|download|register|share|support|see|join|check out|find out)(?= ?:| (?:the|our|us|all|more|live|now|here|to|for|on|this|how|what|also)\\b)',
  'read more|continue reading|click here'
);
const HELPLINE = anyPhrase(
  '(?:anyone|those) affected by .{0,60}issues|\\w+@\\w+\\.\\w+',
  '(?:offers? support|can be (?:contacted|reached)) (?:on|at) (?:\\w+ )?\\d+'
);

/** Whether a sentence is about the publication or speaks to its reader, and so reports nothing. */
export function isBoilerplate(sentence: string): boolean {
  const own = withoutQuotations(sentence);
  return [ABOUT_THE_TEXT, ORDERS_THE_READER, HELPLINE].some((kind) => kind.test(own));
}
