import { foldText } from '@evenbrief/core/filtering/phrases';

function wordsOf(text: string): string[] {
  // Without its full stops, "U.S." is the one word that a list of names has.
  return (
    foldText(text)
      .replaceAll('.', '')
      .match(/[\p{L}\p{N}]+/gu) ?? []
  );
}

/** Whether each typed word starts a word of one of the names, whatever the case or accents. */
export function matchesName(query: string, names: string[]): boolean {
  const typed = wordsOf(query);
  return names
    .map(wordsOf)
    .some((words) => typed.every((start) => words.some((word) => word.startsWith(start))));
}
