import { withoutQuotations } from '../text/quotations.ts';
import { anyPhrase } from '../text/wordList.ts';
import { BASE_POINTS, FEATURE_POINTS } from './teaserWeights.ts';
import { titleFeatures } from './titleFeatures.ts';

const STOCK_TEASER = anyPhrase(
  "here(?:['’]s| is| are) (?:what|why|how|who|where|the)",
  '(?:what|everything|all|things) (?:you |we |need |to |should )+know',
  "you(?: won['’]t| will not|['’]ll never| will never) (?:believe|guess)",
  'what (?:happen(?:s|ed) next|it means)|(?:this is|the (?:real )?reason) why|the real reason|takeaways',
  '^(?:why|how|what|top \\d+|the (?:\\d+ )?best|meet the|inside the)',
  '^(?:\\d\\d?|five|six|seven|ten) (?:\\w+ )?(?:things|reasons|ways|details|moments|tips|signs|facts|questions)'
);
const LEAST_POINTS = 3;

const POINTS = new Map(
  [...FEATURE_POINTS.matchAll(/(\S+)=(\S+)/g)].map(([, feature, points]) => [
    feature,
    Number(points),
  ])
);

function teaserPoints(title: string): number {
  return titleFeatures(title).reduce(
    (sum, feature) => sum + (POINTS.get(feature) ?? 0),
    BASE_POINTS
  );
}

/** Whether a title withholds its news to get a click. */
export function isTeaser(title: string): boolean {
  const own = withoutQuotations(title);
  return own.includes('?') || STOCK_TEASER.test(own) || teaserPoints(title) >= LEAST_POINTS;
}
