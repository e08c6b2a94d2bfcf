export function wordSet(words: string): ReadonlySet<string> {
  return new Set(words.trim().split(/\s+/));
}

/** From comma-separated groups of words, maps each word to the first of its group. */
export function wordGroups(groups: string): ReadonlyMap<string, string> {
  return new Map(
    groups.split(',').flatMap((group) => {
      const words = [...wordSet(group)];
      return words.map((word): [string, string] => [word, words[0] ?? word]);
    })
  );
}

/** Matches any of the patterns as whole words, in any case. */
export function anyPhrase(...patterns: string[]): RegExp {
  return new RegExp(`\\b(?:${patterns.join('|')})\\b`, 'i');
}
