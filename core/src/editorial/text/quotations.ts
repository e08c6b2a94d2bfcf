const QUOTATION = /["“]([^"“”]+)["”]|(?:^|[\s(:])['‘](\S(?:[^'‘’]|['’](?=\p{L}))*)['’](?!\p{L})/gu;

export function findQuotations(text: string): string[] {
  return [...text.matchAll(QUOTATION)].map((match) => match[1] ?? match[2] ?? '');
}

/** What the text says in its own voice. */
export function withoutQuotations(text: string): string {
  return text.replace(QUOTATION, ' … ');
}
