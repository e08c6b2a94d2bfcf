import { jsonrepair } from 'jsonrepair';

/** One JSON value of an answer. It is not whole if it was cut off or lost a broken part. */
export interface JsonPart {
  value: unknown;
  isWhole: boolean;
  length: number;
}

const MAX_ANSWER_LENGTH = 200_000;
const MAX_PARTS = 100;
const REASONING = /<(think|thinking|reasoning)>[\s\S]*?(?:<\/\1>|$)/gi;
/** Some services put the opening tag in the prompt, so that only the closing one comes back. */
const REASONING_WITH_NO_START = /^[\s\S]*<\/think>/i;
const JSON_START = /\{\s*(?:["'}]|\w+\s*:)|\[\s*[{\]]/;
// A string never spans lines here, so a stray quotation mark cannot hide the rest of the answer.
const STRING_OR_BRACKET =
  /\\["\\]|"(?:[^"\\\n]|\\.){0,2000}(?:"(?=\s*(?:[:,\]}]|$))|\\?$)|[{}[\]]/g;

/** A model's answer without the reasoning that some models put before it. */
export const withoutReasoning = (text: string): string =>
  text.replace(REASONING, '').replace(REASONING_WITH_NO_START, '');

function parse(text: string): unknown {
  try {
    return JSON.parse(text);
  } catch {
    try {
      return JSON.parse(jsonrepair(text));
    } catch {
      return undefined;
    }
  }
}

/**
 * Reads the value that opens `text`. jsonrepair would close a cut-off sentence or list as if it
 * were finished, so of an unfinished value only the whole objects of its first list are kept.
 */
function readPart(text: string): JsonPart {
  const items: string[] = [];
  const open: number[] = [];
  let list: { start: number; depth: number } | undefined;
  let length = text.length;
  for (const { 0: mark, index } of text.matchAll(STRING_OR_BRACKET)) {
    if (mark === '{' || mark === '[') open.push(index);
    if (mark === '[') list ??= { start: index, depth: open.length };
    if (mark !== '}' && mark !== ']') continue;
    const start = open.pop();
    if (mark === '}' && list && open.at(-1) === list.start)
      items.push(text.slice(start, index + 1));
    if (open.length > 0) continue;
    length = index + 1;
    const value = parse(text.slice(0, length));
    if (value !== undefined) return { value, isWhole: true, length };
    break;
  }
  const sound = items.map(parse).filter((item) => item !== undefined);
  const rebuilt =
    list && text.slice(0, list.start) + JSON.stringify(sound) + '}'.repeat(list.depth - 1);
  return {
    value: rebuilt && sound.length > 0 ? parse(rebuilt) : undefined,
    isWhole: false,
    length,
  };
}

/** Each JSON object or list of objects in a model's answer, whatever prose or fences surround it. */
export function readJsonParts(answer: string): JsonPart[] {
  const parts: JsonPart[] = [];
  let rest = withoutReasoning(answer.slice(0, MAX_ANSWER_LENGTH));
  while (parts.length < MAX_PARTS) {
    const start = rest.search(JSON_START);
    if (start < 0) break;
    const part = readPart(rest.slice(start));
    parts.push(part);
    rest = rest.slice(start + part.length);
  }
  return parts;
}

/** The longest JSON value in a model's answer, or undefined. A cut-off list keeps its whole items. */
export function readJson(answer: string): unknown {
  return readJsonParts(answer).sort((a, b) => b.length - a.length)[0]?.value;
}
