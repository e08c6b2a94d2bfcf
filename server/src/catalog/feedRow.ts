/** What a list of feeds can say about each, under the names that the catalogue uses. */
export const ROW_FIELDS = [
  'name',
  'url',
  'country',
  'ownership',
  'reach',
  'section',
  'city',
  'region',
  'commentary',
] as const;

export type RowField = (typeof ROW_FIELDS)[number];

/** One feed of an imported list, as it was written there. */
export interface FeedRow extends Partial<Record<RowField, string>> {
  /** Where to look for it, such as "line 4". */
  place: string;
}
