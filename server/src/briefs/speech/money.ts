import { anyKey, inflect, NUMBER, pattern, WORD_END, WORD_START } from './rewrite.ts';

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
  shilling: 'KSh Ksh KES Sh Shs Shs. USh Ush UGX TSh Tsh TZS',
  cedi: 'GH₵ GH¢ GHS',
  dirham: 'Dh AED',
  rouble: '₽',
  shekel: '₪ NIS',
  'Swiss franc': 'CHF',
};

/** These letters also start the names of roads and products: the N1, an N95 mask, the R21 vaccine. */
const LETTER_SIGNS: Record<string, { letter: string; sign: string }> = {
  NG: { letter: 'N', sign: '₦' },
  PH: { letter: 'P', sign: '₱' },
  ZA: { letter: 'R', sign: 'ZAR' },
};
const NAMED_THINGS = 'road|route|highway|freeway|motorway|between|mask|respirator|vaccine|rifle';
const PRICED_THINGS = 'grant|fee|fine|note|bail|allowance|payment|increase|levy|SRD|social';

const CURRENCIES = Object.fromEntries(
  Object.entries(SIGNS_BY_CURRENCY).flatMap(([name, signs]) =>
    signs.split(' ').map((sign) => [sign, name])
  )
);

const MARKS_BY_SCALE = {
  thousand: ['k', 'K', 'Thousand'],
  million: ['m', 'M', 'mn', 'mil', 'mln', 'Million', 'MILLION'],
  billion: ['b', 'B', 'bn', 'BN', 'bil', 'bln', 'Billion', 'BILLION'],
  trillion: ['T', 'tn', 'tr', 'trn', 'tril', 'Trillion', 'TRILLION'],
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
// A capital after a space starts a word, as in "$5 T-shirts" or "a £5 M&S voucher".
const SCALE_MARK = String.raw`(?![ -]\p{Lu}(?!\p{L}))[ -]?(?:${anyKey(SCALES)})${WORD_END}`;
const SCALE = `(${SCALE_MARK})?`;
// "€2,5m" and "$1 500" are not read here, so they stay as written.
const AMOUNT = String.raw`(${NUMBER})(?!\d|[.,]\d| \d{3}\b)`;

const valueOf = (amount: string): number => Number(amount.replaceAll(',', ''));

/** The comma keeps a sum from being read as a year. */
const scaled = (amount: string, mark: string): string =>
  `${amount.replace(/^(\d)(\d{3})(?!\d)/, '$1,$2')} ${SCALES[mark.replace(/^[ -]/, '')] ?? ''}`.trim();

/** "A $5m grant" is "a 5 million dollar grant". */
const currency = (sign: string, isSingular: boolean): string =>
  inflect(CURRENCIES[sign] ?? '', isSingular);

function saySum(article = '', sign = '', amount = '', scale = ''): string {
  const name = (isOne: boolean): string => currency(sign, isOne || article !== '');
  const [whole = '', fraction = ''] = amount.split('.');
  if (scale || fraction.length !== 2) {
    return `${article}${scaled(amount, scale)} ${name(amount === '1' && !scale)}`;
  }
  if (whole === '0' && /[$€£]/.test(sign)) {
    const coin = inflect(sign === '£' ? 'penny|pence' : 'cent', fraction === '01');
    return `${article}${Number(fraction)} ${coin}`;
  }
  const change = fraction === '00' ? '' : ` ${fraction.replace(/^0/, 'oh ')}`;
  return `${article}${scaled(whole, '')} ${name(whole === '1')}${change}`;
}

function sayRange(...groups: string[]): string {
  const [article = '', sign = '', from = '', fromScale = '', to = '', scale = ''] = groups;
  return `${article}${scaled(from, fromScale)} to ${scaled(to, scale)} ${currency(sign, article !== '')}`;
}

/** In "between $5 and $10 million" the first sum may share the scale, so it gets no ending of its own. */
function sayPair(sign = '', first = '', joiner = '', second = '', scale = ''): string {
  const start = valueOf(first) < valueOf(second) ? first : saySum('', sign, first);
  return `${start}${joiner}${saySum('', sign, second, scale)}`;
}

function letterRules(country: string | null): Rule[] {
  return Object.entries(LETTER_SIGNS).flatMap(([home, { letter, sign }]): Rule[] => {
    const large = String.raw`${NUMBER}(?:m|bn|tr?n|[ -]?\p{Ll}+illion)${WORD_END}|\d+,\d{3}`;
    const anywhere: Rule = [pattern`${WORD_START}${letter}(?=${large})`, sign];
    if (country !== home) return [anywhere];
    const sum = String.raw`${NUMBER}(?:${SCALE_MARK}|${WORD_END})`;
    return [
      // South Africa writes its thousands with spaces.
      [pattern`(?<=${WORD_START}${letter}\d{1,3}(?: \d{3})*) (?=\d{3}\b)`, ','],
      anywhere,
      [pattern`${WORD_START}${letter}(?=${sum} (?:${PRICED_THINGS}))`, sign],
      [
        pattern`(?<!${WORD_START}(?:[Tt]he|[Aa]n) |/)${WORD_START}${letter}(?=\d[\d.]|\d${SCALE_MARK})(?=${sum})(?!\d+ (?:${NAMED_THINGS}))`,
        sign,
      ],
    ];
  });
}

const SUM_RULES: Rule[] = [
  [pattern`(?<=(?:${SIGN}) ?${NUMBER}(?:${SCALE_MARK})?) ?/ ?(?=\p{Ll}|[A-Z]+(?:Wh|Btu))`, ' per '],
  [
    pattern`${WORD_START}(${SIGN}) ?${AMOUNT}( (?:and|to|or) )\1 ?${AMOUNT}(${SCALE_MARK})`,
    sayPair,
  ],
  [
    pattern`(?<=${WORD_START}(?:[Bb]etween|[Ff]rom) )(${SIGN}) ?${AMOUNT}( (?:and|to) )${AMOUNT}(${SCALE_MARK})`,
    sayPair,
  ],
  [
    pattern`${WORD_START}([Aa]n? )?(${SIGN}) ?${AMOUNT}${SCALE}[-–](?:\2)?${AMOUNT}${SCALE}`,
    sayRange,
  ],
  // "$5 to 10 million" may be one range, or a sum given to that many people, so it stays.
  [
    pattern`${WORD_START}([Aa]n? )?(${SIGN}) ?${AMOUNT}(?! (?:to|and|or) ${NUMBER}${SCALE_MARK})(?:(${SCALE_MARK})|${WORD_END})`,
    saySum,
  ],
];

/** `country` is where the story is from, which says whether N950 is a sum of naira. */
export const moneyRules = (country: string | null): Rule[] => [
  ...letterRules(country),
  ...SUM_RULES,
];
