const MODULUS = 2 ** 45 - 55;

/** Nine characters that stand for a text, so that thousands of texts can be remembered. */
export function shortHash(text: string): string {
  let hash = 0;
  for (let at = 0; at < text.length; at++) hash = (hash * 131 + text.charCodeAt(at)) % MODULUS;
  return hash.toString(36);
}
