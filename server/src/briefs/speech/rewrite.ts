/** A pattern and what replaces it. A function is given the groups, with '' for one that is absent. */
export type Rule = [pattern: RegExp, replacement: string | ((...groups: string[]) => string)];

export function rewrite(text: string, rules: Rule[]): string {
  return rules.reduce((result, [pattern, replacement]) => {
    if (typeof replacement === 'string') return result.replace(pattern, replacement);
    return result.replace(pattern, (_match, ...rest: unknown[]) =>
      replacement(...rest.slice(0, -2).map((group) => String(group ?? '')))
    );
  }, text);
}

/** Builds a global pattern, with backslashes as they would be in a literal. */
export const pattern = (source: TemplateStringsArray, ...parts: string[]): RegExp =>
  new RegExp(String.raw(source, ...parts), 'gu');

/** Matches any of the table's keys, the longest first. */
export const anyKey = (table: object): string =>
  Object.keys(table)
    .sort((a, b) => b.length - a.length)
    .map((key) => RegExp.escape(key))
    .join('|');

export function lookUp(table: Record<string, string>): (key?: string) => string {
  return (key = '') => table[key] ?? key;
}

export const NUMBER = String.raw`\d+(?:,\d{2,3})*(?:\.\d+)?`;
export const WORD_START = String.raw`(?<![\p{L}\d])`;
export const WORD_END = String.raw`(?![\p{L}\d])`;

/** Picks from "foot|feet", or from "dollar" and its plain plural. */
export function inflect(forms: string, isOne: boolean): string {
  const [one = '', many = `${one}s`] = forms.split('|');
  return isOne ? one : many;
}
