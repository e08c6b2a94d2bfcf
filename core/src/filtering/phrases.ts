const TOKEN = /[\p{L}\p{N}]+|[^\s\p{L}\p{N}]/gu;
const PLAIN_WORDS = /^\w+(?: \w+)*$/;

/** The form in which two spellings of a name compare equal, whatever their case or accents. */
export function foldText(text: string): string {
  if (PLAIN_WORDS.test(text)) return text.toLowerCase();
  return text
    .normalize('NFKD')
    .replace(/[\u0300-\u036f\p{Cf}]/gu, '')
    .toLowerCase()
    .replace(/[‘’ʼ`]/g, "'")
    .replace(/[“”]/g, '"')
    .replace(/[\s\p{Pd}]+/gu, ' ')
    .trim();
}

/**
 * Puts a space around every word and punctuation mark. One such text then `includes` another only
 * as whole words: "art" is not in "party", and "C++" is not in "vitamin C".
 */
export function spacedWords(text: string): string {
  return ` ${(foldText(text).match(TOKEN) ?? []).join(' ')} `;
}

/** The words and numbers of a text, folded. */
export function foldedWords(text: string): string[] {
  return foldText(text).match(/[\p{L}\p{N}]+/gu) ?? [];
}

/** For where case matters, as in telling "Turkey" from the bird. */
export function withoutAccents(text: string): string {
  return text.normalize('NFD').replace(/[\u0300-\u036f]/g, '');
}
