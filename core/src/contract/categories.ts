export const CATEGORIES = [
  'politics',
  'conflict',
  'crime',
  'disaster',
  'business',
  'technology',
  'science',
  'health',
  'environment',
  'society',
  'sports',
  'entertainment',
  'celebrity',
  'opinion',
] as const;

export type Category = (typeof CATEGORIES)[number];
