/** From 0 to 1. */
export function shareOf<Item>(items: readonly Item[], counts: (item: Item) => boolean): number {
  return items.length && items.filter(counts).length / items.length;
}
