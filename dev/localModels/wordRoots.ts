const ROOT_LENGTH = 5;

/** A text's longer words, cut so that "Chile" meets "Chilean". Shorter ones are mostly "the" and "with". */
export function wordRoots(text: string): Set<string> {
  const words = text.toLowerCase().match(/\p{L}{5,}/gu) ?? [];
  return new Set(words.map((word) => word.slice(0, ROOT_LENGTH)));
}
