/** At most `max` characters, cut between words where there are any. `mark` shows that it was cut. */
export function shorten(text: string, max: number, mark = '…'): string {
  if (text.length <= max) return text;
  const room = Math.max(0, max - mark.length);
  const lastSpace = text.slice(0, room + 1).search(/\s\S*$/);
  // Half of a surrogate pair is not valid text, and PostgreSQL refuses it in JSON.
  const kept = text.slice(0, lastSpace > 0 ? lastSpace : room).replace(/[\uD800-\uDBFF]$/, '');
  return kept.trimEnd() + mark;
}
