import type { Category } from '@evenbrief/core/contract/categories';

/** An underscore stands for a space. */
const CLUES: Partial<Record<Category, string>> = {
  sports:
    'football soccer cricket rugby tennis golf basketball baseball hockey netball chess marathon league cup championship tournament champion coach goalkeeper midfielder striker quarterback wicket innings nfl nba fifa uefa olympic olympics prix f1 medal cyclist sprinter swimmer athlete regatta playoff touchdown',
  celebrity:
    'celebrity wedding marry birth_of twins marries married divorce royal_family prince princess duchess supermodel influencer',
  entertainment:
    'film movie album singer rapper actor actress festival concert novel novelist television tv presenter theatre theater opera orchestra song oscar grammy emmy golden_globe comedian pop_star music musical cinema broadway netflix',
  conflict:
    '(?<!trade_|chip_|price_|culture_)war ukraine ceasefire truce troops rebel military army airstrike missile militia militant insurgent hostage soldier offensive fighter shelling landmine nato hamas hezbollah gaza idf arms bombardment invasion (?:air|drone|israeli|russian)_(?:strike|attack) (?:armed|government|israeli|russian)_force',
  disaster:
    'earthquake quake flood flooding storm hurricane typhoon cyclone wildfire (?<!under_|open_|opened_|cease-)fire(?!s) firefighter blaze crash eruption volcano landslide avalanche evacuated evacuation rescuer explosion derailment tsunami blackout tornado aground capsized collision stampede crush snow snowstorm sinkhole',
  crime:
    'police arrest arrested murder charged jailed sentenced convicted prosecutor fraud suspect shooting stabbing theft stolen guilty trial smuggling prison gunman shooter killer jury manslaughter homicide rape arson cartel gang cocaine kidnapped indicted manhunt assault bribery',
  health:
    'health hospital vaccine virus disease outbreak cancer patient doctor nurse salmonella flu medical medicine clinic infection malaria measles dengue nhs surgery screening',
  science:
    'scientist researcher space_(?:station|agency) spacecraft astronaut telescope astronomer fossil species archaeologist ancient mosaic planet orbit moon lunar probe rocket physicist nasa laboratory comet genome',
  environment:
    'climate emissions carbon pollution wildlife forest conservation plastic renewable solar geothermal turbine reef coral drought recycling wetland mangrove glacier habitat sewage beaver bee beekeeper hive',
  technology:
    'ai software app chip cyber cyberattack hacker internet smartphone robot computer online broadband ransomware tiktok openai google microsoft digital battery',
  business:
    'company shares stock market economy inflation bank (?<!non-)profit revenue merger trade tariff investor price sales jobs export import factory airline restaurant retailer store takeover bitcoin ceo firm union bankruptcy refund unemployment wage interest_rate gdp acquisition billionaire insurer carmaker',
  politics:
    'president minister election parliament senate senator congress government vote voter party lawmaker bill law cabinet governor mayor secretary coalition impeachment referendum treaty summit ambassador republican democrat pardon nominee presidential political opposition impeach protest protester capitol white_house gop pm mp sanction diplomat martial_law administration deportation deported',
  society:
    'school student university teacher housing library museum census train railway bus bridge church cathedral pope heritage resident council',
};

const PATTERNS = Object.entries(CLUES).map(([category, words]) => ({
  category: category as Category,
  pattern: new RegExp(
    `\\b(?:${words.replaceAll(' ', '|').replaceAll('_', ' ')})(?=(?:e?s)?\\b)`,
    'g'
  ),
}));

/**
 * The category with the most different clues. Each text also counts the clues of those before it,
 * so the first weighs most.
 */
export function guessCategory(...texts: string[]): Category {
  const widening = texts.map((_, at) =>
    texts
      .slice(0, at + 1)
      .join(' ')
      .toLowerCase()
  );
  let best = { category: 'society' as Category, clues: 0 };
  for (const { category, pattern } of PATTERNS) {
    const clues = widening.reduce(
      (sum, text, at) => sum + new Set(text.match(pattern)).size / (at + 1),
      0
    );
    // Those who mute sport must still hear of deaths at a stadium.
    if (category === 'sports' && /\bkill(?:s|ed)\b/.test(widening[0] ?? '')) continue;
    if (clues > best.clues) best = { category, clues };
  }
  return best.category;
}
