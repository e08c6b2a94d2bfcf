const REASONING = /<(think|thinking|reasoning)>[\s\S]*?(?:<\/\1>|$)/gi;

/** A model's answer without the reasoning that some models put before it. */
export const withoutReasoning = (text: string): string => text.replace(REASONING, '');

/** The JSON in a model's answer, or undefined if there is none. */
export function readJson(text: string): unknown {
  try {
    return JSON.parse(/[[{][\s\S]*[\]}]/.exec(withoutReasoning(text))?.[0] ?? '');
  } catch {
    return undefined;
  }
}
