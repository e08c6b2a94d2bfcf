export const MEGABYTE = 1_000_000;

export const FEED_LIMITS = {
  /** For the whole download, redirects included. */
  fetchSeconds: 20,
  redirects: 5,
  /** After decompression. */
  megabytes: 10,
  /** For all downloads together. */
  heldMegabytes: 64,
  readSeconds: 30,
  readerHeapMegabytes: 192,
  items: 5000,
  titleLength: 500,
  textLength: 4000,
  /** How much of an item's markup is looked at. */
  markupLength: 60_000,
} as const;
