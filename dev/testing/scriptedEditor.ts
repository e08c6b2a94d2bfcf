import type { EditorData } from '@evenbrief/server/editing/prompt';

export const everyItem = (data: EditorData): number[] =>
  data.groups.flatMap(({ items }) => items.map(({ n }) => n));

/** An entry of the editor's `new` or `update` list that cites all it was shown as the sample ferry news. */
export const labelled = (data: EditorData, labels: object = {}): object => ({
  items: everyItem(data),
  event: 'A ferry sank off Skarvik',
  story: null,
  thread: null,
  category: 'disaster',
  country: 'NO',
  scope: 'global',
  consequence: 6,
  ...labels,
});
