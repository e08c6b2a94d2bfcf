import { wordGroups, wordSet } from './wordList.ts';

export interface Figure {
  /** The same for "5", "five" and "5.0". A clock time or "dozens" stays as it was written. */
  value: string;
  /** A currency, `%`, a measure or `th`. Empty for a plain count. */
  unit: string;
  bound: 'above' | 'below' | 'about' | 'exact';
}

const numbered = (words: string, valueAt: (index: number) => number): [string, number][] =>
  [...wordSet(words)].map((word, index) => [word, valueAt(index)]);

const CARDINALS = new Map([
  ...numbered(
    `zero one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen
    sixteen seventeen eighteen nineteen`,
    (index) => index
  ),
  ...numbered('twenty thirty forty fifty sixty seventy eighty ninety', (index) => 20 + 10 * index),
]);
const ORDINALS = new Map(
  numbered(
    'first second third fourth fifth sixth seventh eighth ninth tenth eleventh twelfth',
    (index) => index + 1
  )
);
const SCALES = new Map(
  Object.entries({
    dozen: 12,
    hundred: 100,
    thousand: 1e3,
    lakh: 1e5,
    million: 1e6,
    crore: 1e7,
    billion: 1e9,
    trillion: 1e12,
  })
);
const SHORT_SCALES = wordGroups('thousand k, million m mn mln, billion b bn bln, trillion tn trn');
const VAGUE_AMOUNTS = wordSet('tens dozens hundreds thousands millions billions');
const ORDINAL_ENDINGS = wordSet('st nd rd th');
const CURRENCY_SIGNS = wordGroups('$ usd, £ gbp, € eur, ¥, ₹ rs inr');
const UNITS = wordGroups(`% percent pct, $ dollar dollars, £ pound pounds, € euro euros, ¥ yen,
  peso pesos, franc francs, yuan, naira, shilling shillings, rouble roubles ruble rubles, lira, baht,
  krona kronor krone kroner, dinar dinars, dirham dirhams, riyal riyals, ringgit, rupiah, taka, rand,
  cedi cedis, zloty zlotys, shekel shekels, reais,
  ₹ rupee rupees, percentage, km kilometre kilometres kilometer kilometers kph, mile miles mph,
  metre metres meter meters, foot feet ft, cm centimetres centimeters, mm millimetres millimeters,
  inch inches, kg kilogram kilograms kilos, ton tons tonne tonnes, acre acres, hectare hectares,
  litre litres liter liters, gallon gallons, minute minutes, hour hours, day days, week weeks,
  month months, year years, decade decades, barrel barrels, am, pm`);

const BOUNDS: [Figure['bound'], RegExp][] = [
  ['below', /\b(?:up to|(?:less|fewer|no more) than|under|below|nearly|almost|at most|as \w+ as)$/],
  ['above', /\b(?:at least|more than|over|above|upwards of|exceed\w*)$/],
  ['about', /\b(?:about|around|roughly|approximately|some|estimated|close to)$/],
];

function readDigits(word: string): number | undefined {
  const value = /^\d/.test(word) ? Number(word.replace(/,/g, '').replace(/:00$/, '')) : NaN;
  return Number.isNaN(value) ? undefined : value;
}

function isPronounOne(words: string[], at: number): boolean {
  const around = `${words[at - 1]} ${words[at]} ${words[at + 1]}`;
  return /^(?:no|the|this|that|any|which) one | one (?:of|another)$/.test(around);
}

/** Reads "2.5 million" or "two hundred and six". `end` is the index after its last word. */
function readAmount(words: string[], start: number): { amount: number; end: number } | null {
  const first = words[start] ?? '';
  const digits = readDigits(first);
  let group = digits ?? CARDINALS.get(first) ?? SCALES.get(first);
  if (group === undefined || isPronounOne(words, start)) return null;

  let total = 0;
  let end = start + 1;
  for (; end < words.length; end += 1) {
    const word = words[end] ?? '';
    const scale = SCALES.get(digits === undefined ? word : (SHORT_SCALES.get(word) ?? word));
    if (scale) {
      group *= scale;
      if (scale >= 1000) [total, group] = [total + group, 0];
      continue;
    }
    const isRound = group % 100 === 0;
    const next = word === 'and' && isRound ? end + 1 : end;
    const addend = digits === undefined ? CARDINALS.get(words[next] ?? '') : undefined;
    if (!addend || !(isRound || (group % 100 >= 20 && group % 10 === 0 && addend < 10))) break;
    group += addend;
    end = next;
  }
  return { amount: Number((total + group).toPrecision(14)), end };
}

export const mayStartFigure = (word: string): boolean =>
  CURRENCY_SIGNS.has(word) || readFigure([word], 0) !== null;

/** The figure that starts at `words[start]`, if one does, and the index after its last word. */
export function readFigure(words: string[], start: number): { figure: Figure; end: number } | null {
  const found = (
    value: number | string,
    unit: string,
    end: number
  ): ReturnType<typeof readFigure> => {
    const lead = words
      .slice(Math.max(0, start - 3), start)
      .join(' ')
      .replace(/ (?:a|us)$/, '');
    const bound = BOUNDS.find(([, pattern]) => pattern.test(lead))?.[0] ?? 'exact';
    return { figure: { value: String(value), unit, bound }, end };
  };

  const word = words[start] ?? '';
  const ordinal = ORDINALS.get(word);
  if (ordinal) return found(ordinal, 'th', start + 1);

  const currency = CURRENCY_SIGNS.get(word);
  const read = readAmount(words, currency ? start + 1 : start);
  if (!read) return VAGUE_AMOUNTS.has(word) || /^\d/.test(word) ? found(word, '', start + 1) : null;

  const next = words[read.end] ?? '';
  const unit = ORDINAL_ENDINGS.has(next) ? 'th' : UNITS.get(next);
  if (currency) return found(read.amount, currency, read.end + (unit === currency ? 1 : 0));
  return found(read.amount, unit ?? '', read.end + (unit ? 1 : 0));
}
