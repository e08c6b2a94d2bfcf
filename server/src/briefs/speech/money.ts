import { anyKey, inflect, lookUp, NUMBER, pattern, WORD_END, WORD_START } from './rewrite.ts';

import type { Rule } from './rewrite.ts';

const SIGNS_BY_CURRENCY = {
  dollar: '$',
  'US dollar': 'US$ $US USD',
  'Australian dollar': 'A$ AU$ $A AUD',
  'Canadian dollar': 'C$ CA$ CAD',
  'New Zealand dollar': 'NZ$ $NZ NZD',
  'Singapore dollar': 'S$ SGD',
  'Hong Kong dollar': 'HK$ HKD',
  'Taiwan dollar': 'NT$',
  'Jamaican dollar': 'J$',
  pound: '£ GBP',
  euro: '€ EUR',
  rupee: '₹ Rs Rs. INR PKR',
  'yen|yen': '¥ JPY',
  'yuan|yuan': 'CN¥ CNY RMB',
  'won|won': '₩ KRW',
  'naira|naira': '₦ NGN',
  peso: '₱ PHP',
  'ringgit|ringgit': 'RM',
  'taka|taka': '৳ Tk',
  'rand|rand': 'ZAR',
  'real|reais': 'R$',
  shilling: 'KSh Ksh Sh KES',
  cedi: 'GH₵ GH¢ GHS',
  dirham: 'Dh AED',
  rouble: '₽',
  shekel: '₪ NIS',
  'Swiss franc': 'CHF',
};

/** These also start the names of roads and products, so they count only before a large sum. */
const LETTER_SIGNS: Record<string, string> = { N: '₦', R: 'ZAR', P: '₱' };

const CURRENCIES = Object.fromEntries(
  Object.entries(SIGNS_BY_CURRENCY).flatMap(([name, signs]) =>
    signs.split(' ').map((sign) => [sign, name])
  )
);

const MARKS_BY_SCALE = {
  thousand: ['k', 'K'],
  million: ['m', 'M', 'mn', 'mln', 'Million', 'MILLION'],
  billion: ['b', 'B', 'bn', 'BN', 'bln', 'Billion', 'BILLION'],
  trillion: ['T', 'tn', 'tr', 'trn', 'Trillion'],
  lakh: ['lakhs', 'Lakh'],
  crore: ['cr', 'Cr', 'crores', 'Crore'],
  'lakh crore': [],
};

const SCALES = Object.fromEntries(
  Object.entries(MARKS_BY_SCALE).flatMap(([name, marks]) =>
    [name, ...marks].map((mark) => [mark, name])
  )
);

const SIGN = anyKey(CURRENCIES);
const SCALE = String.raw`(?:[ -]?(${anyKey(SCALES)})${WORD_END})?`;

const scaled = (amount: string, scale: string): string => `${amount} ${SCALES[scale] ?? ''}`.trim();

function saySum(...groups: string[]): string {
  const [article = '', sign = '', amount = '', scale = '', upTo = '', upToScale = ''] = groups;
  // "A $5m grant" is "a 5 million dollar grant".
  const name = (isOne: boolean): string => inflect(CURRENCIES[sign] ?? '', isOne || article !== '');
  if (upTo)
    return `${article}${scaled(amount, scale)} to ${scaled(upTo, upToScale)} ${name(false)}`;
  if (scale) return `${article}${scaled(amount, scale)} ${name(false)}`;

  const [whole = '', fraction = ''] = amount.split('.');
  if (fraction.length !== 2) return `${article}${amount} ${name(amount === '1')}`;
  if (whole === '0' && /[$€£]/.test(sign)) {
    const coin = inflect(sign === '£' ? 'penny|pence' : 'cent', fraction === '01');
    return `${article}${Number(fraction)} ${coin}`;
  }
  const change = fraction === '00' ? '' : ` ${fraction.replace(/^0/, 'oh ')}`;
  return `${article}${whole} ${name(whole === '1')}${change}`;
}

export const MONEY_RULES: Rule[] = [
  [
    pattern`${WORD_START}(${anyKey(LETTER_SIGNS)})(?=${NUMBER}(?:m|bn|tr?n|[ -]?\p{Ll}+illion)${WORD_END}|\d+,\d{3})`,
    lookUp(LETTER_SIGNS),
  ],
  // The comma keeps a sum from being taken for a year.
  [pattern`(?<=(?:${SIGN}) ?\d)(?=\d{3}(?!\d))`, ','],
  [
    pattern`${WORD_START}([Aa]n? )?(${SIGN}) ?(${NUMBER})${SCALE}(?:[-–](?:${SIGN})?(${NUMBER})${SCALE})?`,
    saySum,
  ],
];
