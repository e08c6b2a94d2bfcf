import { NO_LABEL } from './datesAndTimes.ts';
import { anyKey, inflect, lookUp, NUMBER, pattern, WORD_END, WORD_START } from './rewrite.ts';

import type { Rule } from './rewrite.ts';

const UNITS: Record<string, string> = {
  '%': 'percent|percent',
  pc: 'percent|percent',
  bps: 'basis point',
  bn: 'billion|billion',
  mn: 'million|million',
  mm: 'millimetre',
  cm: 'centimetre',
  km: 'kilometre',
  'sq km': 'square kilometre',
  'km²': 'square kilometre',
  'sq m': 'square metre',
  'm²': 'square metre',
  'sq ft': 'square foot|square feet',
  ha: 'hectare',
  ft: 'foot|feet',
  mph: 'mile an hour|miles an hour',
  'km/h': 'kilometre an hour|kilometres an hour',
  kph: 'kilometre an hour|kilometres an hour',
  kmph: 'kilometre an hour|kilometres an hour',
  mg: 'milligram',
  kg: 'kilogram',
  lb: 'pound',
  lbs: 'pound',
  ml: 'millilitre',
  min: 'minute',
  mins: 'minute',
  hr: 'hour',
  hrs: 'hour',
  yr: 'year',
  yrs: 'year',
  kW: 'kilowatt',
  kWh: 'kilowatt hour',
  MW: 'megawatt',
  GW: 'gigawatt',
  '°': 'degree',
  '°C': 'degree Celsius|degrees Celsius',
  '°F': 'degree Fahrenheit|degrees Fahrenheit',
};

const FRACTIONS: Record<string, string> = {
  '½': 'a half',
  '¼': 'a quarter',
  '¾': 'three quarters',
};

/** Only a fraction in its lowest terms, since 2/4 is more likely a date or a score. */
const WRITTEN_FRACTIONS: Record<string, string> = {
  '1/2': 'one half',
  '1/3': 'one third',
  '2/3': 'two thirds',
  '1/4': 'one quarter',
  '3/4': 'three quarters',
  '1/5': 'one fifth',
  '2/5': 'two fifths',
  '3/5': 'three fifths',
  '4/5': 'four fifths',
};

const COMPARISONS: Record<string, string> = {
  '>': 'more than ',
  '<': 'less than ',
  '≥': 'at least ',
  '>=': 'at least ',
  '≤': 'at most ',
  '<=': 'at most ',
  '~': 'about ',
  '≈': 'about ',
  '±': 'plus or minus ',
};

const MEASURED =
  'tall|high|deep|long|wide|away|above|below|of snow|race|final|heat|sprint|relay|hurdles|freestyle|backstroke|breaststroke|butterfly|medley|steeplechase|title|champion|gold|waves?';
const NUMEROUS =
  `people|children|women|men|adults|families|homes|households|users|viewers|voters|votes
  workers|customers|subscribers|followers|passengers|residents|citizens|pensioners|patients|pupils
  students|visitors|tourists|refugees|migrants|motorists|drivers|taxpayers|doses|tonnes|tons|barrels
  acres|hectares|years|jobs|vehicles|cars|copies|tickets|shares|accounts|views`.replace(
    /\s+/g,
    '|'
  );
const ABOUT_WEATHER =
  /temperature|\b(?:heat|hot|warm|cold|cool|freez|highs?\b|lows?\b|mercury|climate)/i;

const UNIT = anyKey(UNITS);
const VOTE = 'vot(?:ed?|e of|es|ing)|passed|won|lost|approved|rejected|margin of|majority of';
const JOINED = String.raw`(?<![\p{L}\d.,–-])`;
const RANGE_END = String.raw`(?!\d|[.,]\d|[-–]\d)`;

function sayMeasure(article = '', amount = '', joiner = '', unit = ''): string {
  const isOne = amount === '1' || article !== '' || joiner === '-';
  return `${article}${amount} ${inflect(UNITS[unit] ?? unit, isOne)}`;
}

const sayFraction = (whole = '', fraction = ''): string =>
  `${whole && `${whole} and `}${FRACTIONS[fraction]}`;

// Two numbers with a dash are a range, a score or a vote only if something shows it.
const RANGE_RULES: Rule[] = [
  [pattern`${WORD_START}50-50${WORD_END}`, '50 50'],
  [pattern`${WORD_START}((?:19|20)\d\d)[-–/](?=(?:19|20)?\d\d${RANGE_END})`, '$1 to '],
  [
    pattern`${JOINED}(${NUMBER}(?:%|°?C)?) ?[-–] ?(?=${NUMBER} ?(?:${UNIT}|C|per ?cent|\p{Ll}+illion|${NUMEROUS}|vote|majority|win|victory|defeat)${WORD_END})`,
    '$1 to ',
  ],
  [pattern`(?<=\b(?:${VOTE}) (?:by )?${NUMBER})[-–](?=${NUMBER}${RANGE_END})`, ' to '],
  [
    pattern`${JOINED}${NO_LABEL}(\d\d?(?:\.\d+)?|[\d,]+0)[-–](\d\d?(?:\.\d+)?|[\d,]+0)${RANGE_END}`,
    '$1 to $2',
  ],
  // The rest are codes, such as 737-800, where a voice would read the dash as "to".
  [pattern`(?<=\d)[-–](?=\d)`, ' '],
];

/** "Terminal 2C" and "seat 14F" are no temperatures, so a bare letter needs a sentence about them. */
const DEGREE_RULES: Rule[] = [[pattern`(?<![\p{L}\d.])${NO_LABEL}(${NUMBER})(?=[CF]\b)`, '$1°']];

const MEASURE_RULES: Rule[] = [
  [pattern`(?<=minus ${NUMBER}|${NO_LABEL}${WORD_START}\d+\.\d+)(?=[CF]\b)`, '°'],
  [pattern`(?<=\d ?(?:${UNIT}))(?<!\d ?km(?=/h\b))/(?=\p{L})`, ' per '],
  [pattern`${WORD_START}([Aa]n? )?(${NUMBER})([ -]?)(${UNIT})${WORD_END}`, sayMeasure],
  // A bare "m" is metres or millions. Where no word says which, it stays a letter.
  [pattern`${WORD_START}(${NUMBER})m(?=[ -](?:${MEASURED})\b)`, '$1 metres'],
  [pattern`${WORD_START}(${NUMBER})[mM](?= (?:${NUMEROUS})\b)`, '$1 million'],
  [
    pattern`(?<=\b(?:the|men['’]s) )((?:100|200|400|800|1,?500|5,?000|10,?000))m(?= in \d)`,
    '$1 metres',
  ],
  [pattern`${WORD_START}(${NUMBER})[kK](?= (?:${NUMEROUS})\b)`, '$1 thousand'],
  [pattern`(?<![\p{L}\d.,])(\d\d?(?:\.\d+)?)p${WORD_END}`, '$1 pence'],
];

const SIGN_RULES: Rule[] = [
  [pattern`${WORD_START}(9)/(11)${WORD_END}|${WORD_START}(24)/(7)${WORD_END}`, '$1$3 $2$4'],
  [
    pattern`(?<![\p{L}\d/]|\d )(${anyKey(WRITTEN_FRACTIONS)})(?= (?:of|majority|supermajority|vote|share|stake)\b)`,
    lookUp(WRITTEN_FRACTIONS),
  ],
  [pattern`(\d?)(${anyKey(FRACTIONS)})`, sayFraction],
  [pattern`(?<=^|[\s(])[-−](?=\d)`, 'minus '],
  [
    pattern`(${anyKey(COMPARISONS)}) ?(?=(?:minus |the )?\d)`,
    (sign) => ` ${COMPARISONS[sign ?? '']}`,
  ],
  [pattern`(?<=\d)\^(?=\d)`, ' to the power of '],
  [pattern`(?:${WORD_START}No\. ?|#)(?=\d)|(?<!^)${WORD_START}No (?=\d)`, 'number '],
];

export const quantityRules = (sentence: string): Rule[] => [
  ...RANGE_RULES,
  ...SIGN_RULES,
  ...(ABOUT_WEATHER.test(sentence) ? DEGREE_RULES : []),
  ...MEASURE_RULES,
];
