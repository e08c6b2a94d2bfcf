import { foldText } from '../../filtering/phrases.ts';

const WORD_OR_MARK = /[\p{L}\p{N}]+(?:'\p{L}+)?|[?!:"$%]/gu;

const LONG_TITLE_WORDS = 11;
/** "12 killed" and "40 homes flooded" open with a number, but not as a list of things does. */
const OPENING_COUNT = /^\d+(?= (?:\w+ )?(?:\w+ed|dead|die|hurt|missing)\b)/;

/** The words and the shape of a title, which the teaser model weighs. */
export function titleFeatures(title: string): string[] {
  const words = (foldText(title).replace(OPENING_COUNT, '100').match(WORD_OR_MARK) ?? []).map(
    (word) => (/^\d{1,2}$/.test(word) ? '#' : word.replace(/^\d+$/, '###'))
  );
  const later = title.match(/ \p{L}{3}/gu) ?? [];
  const capitals = later.filter((start) => start !== start.toLowerCase()).length;
  const padded = ['^', ...words, '^'];
  return [
    ...new Set([
      ...words,
      ...padded.slice(1).map((word, at) => `${padded[at]}_${word}`),
      ...words
        .flatMap(
          (word) => /...(ed|ly|est|tion|ing|[^s]s)$/.exec(word)?.[1]?.replace(/^.s$/, 's') ?? []
        )
        .map((ending) => `-${ending}`),
      ...(words.length > LONG_TITLE_WORDS ? ['long:'] : []),
      `names:${capitals > later.length * 0.7 ? 'all' : Math.min(4, capitals)}`,
    ]),
  ];
}
