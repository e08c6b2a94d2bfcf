import { isDeadly } from '@evenbrief/server/stories/ranking/category';
import { bestCategory, scoreClues } from '@evenbrief/server/stories/ranking/categoryClues';

import type { Category } from '@evenbrief/core/contract/categories';

/** The category that most clue words point to. Each text weighs half as much as the one before. */
export function guessCategory(headline: string, ...texts: string[]): Category {
  const scores = scoreClues([headline, ...texts].map((text, at) => [text, 0.5 ** at]));
  if (isDeadly(headline)) scores.delete('sports');
  return bestCategory(scores);
}
