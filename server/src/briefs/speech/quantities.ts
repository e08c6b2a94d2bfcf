import { anyKey, inflect, NUMBER, pattern, WORD_END, WORD_START } from './rewrite.ts';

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

const MEASURED =
  'tall|high|deep|long|wide|away|above|below|from|of snow|race|final|sprint|relay|hurdles|freestyle|title|waves?';
const NUMEROUS =
  'people|children|women|men|homes|households|users|viewers|voters|workers|customers|passengers|residents|doses|tonnes|tons|barrels|years|jobs|vehicles|cars';

function sayMeasure(article = '', amount = '', joiner = '', unit = ''): string {
  const isOne = amount === '1' || article !== '' || joiner === '-';
  return `${article}${amount} ${inflect(UNITS[unit] ?? unit, isOne)}`;
}

const sayFraction = (whole = '', fraction = ''): string =>
  `${whole && `${whole} and `}${FRACTIONS[fraction]}`;

export const QUANTITY_RULES: Rule[] = [
  [pattern`${WORD_START}(9)/(11)${WORD_END}|${WORD_START}(24)/(7)${WORD_END}`, '$1$3 $2$4'],
  [pattern`${WORD_START}50-50${WORD_END}`, '50 50'],
  [pattern`${WORD_START}((?:19|20)\d\d)/(?=\d\d)`, '$1 to '],
  // A range, a score or a vote, but not a part of a longer code such as a telephone number.
  [pattern`(?<![\p{L}\d.,–-])(${NUMBER}(?:%|°?C)?)[-–](${NUMBER})(?!\d|[-–]\d)`, '$1 to $2'],
  [pattern`(?<=^|[\s(])[-−](?=\d)`, 'minus '],
  [pattern`(?<!(?:[Ss]ection|[Aa]rticle|[Ss]eat) )${WORD_START}(\d\d?(?:\.\d)?)(?=C\b)`, '$1°'],
  [pattern`${WORD_START}(\d{2,3})(?=F\b)`, '$1°'],
  [pattern`${WORD_START}([Aa]n? )?(${NUMBER})([ -]?)(${anyKey(UNITS)})${WORD_END}`, sayMeasure],
  // A bare "m" is metres or millions. Where the next word does not say which, it stays a letter.
  [pattern`${WORD_START}(${NUMBER})m(?=[ -](?:${MEASURED})\b)`, '$1 metres'],
  [pattern`${WORD_START}(${NUMBER})[mM](?= (?:${NUMEROUS})\b)`, '$1 million'],
  [pattern`${WORD_START}(${NUMBER})[kK](?= (?:${NUMEROUS})\b)`, '$1 thousand'],
  [pattern`${WORD_START}(\d\d?(?:\.\d+)?)p${WORD_END}`, '$1 pence'],
  [pattern`(\d?)(${anyKey(FRACTIONS)})`, sayFraction],
  [pattern`(?:${WORD_START}No\.? ?|#)(?=\d)`, 'number '],
];
