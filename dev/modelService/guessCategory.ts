import type { Category } from '@evenbrief/core/contract/categories';

const CLUES: Partial<Record<Category, string>> = {
  sports:
    'football soccer cricket rugby tennis golf basketball baseball hockey netball chess marathon league cup championship tournament champion coach striker quarterback wicket innings nfl nba fifa uefa olympic olympics prix f1 medal cyclist sprinter swimmer athlete regatta playoff touchdown',
  celebrity:
    'celebrity wedding marries married engagement divorce royal princess supermodel influencer',
  entertainment:
    'film movie album singer rapper actor actress festival concert novel novelist television theatre theater opera orchestra band drama song musical cinema broadway netflix',
  conflict:
    'war ceasefire truce troops rebel military army airstrike missile militia militant insurgent hostage soldier offensive fighting fighter shelling landmine nato hamas hezbollah weapon',
  disaster:
    'earthquake quake flood flooding storm hurricane typhoon cyclone wildfire fire blaze crash eruption volcano landslide avalanche evacuated evacuation rescue rescued explosion derailment tsunami blackout tornado aground capsized',
  crime:
    'police arrest arrested murder charged jailed sentenced convicted prosecutor fraud suspect shooting stabbing theft stolen guilty trial smuggling seize seized prison gunman shooter shot killing manhunt assault bribery',
  health:
    'health hospital vaccine virus disease outbreak cancer patient doctor nurse drug medical medicine clinic infection malaria measles dengue nhs surgery screening',
  science:
    'scientist researcher spacecraft astronaut telescope astronomer fossil species archaeologist ancient mosaic planet orbit moon lunar probe rocket physicist nasa laboratory comet genome',
  environment:
    'climate emissions carbon pollution wildlife forest conservation plastic renewable solar geothermal turbine reef coral drought recycling wetland mangrove glacier habitat sewage beaver bee beekeeper hive',
  technology:
    'ai software app chip cyber cyberattack hacker internet smartphone robot computer online broadband ransomware tiktok openai google microsoft digital battery',
  business:
    'company shares stock market economy inflation bank profit revenue merger trade tariff investor price sales jobs export import factory airline restaurant retailer takeover bitcoin ceo firm union bankruptcy refund',
  politics:
    'president minister election parliament senate senator congress government vote voter party lawmaker bill law cabinet governor coalition impeachment referendum treaty summit ambassador republican democrat pardon nominee',
  society:
    'school student university teacher housing library museum census train railway bus bridge church heritage resident council',
};

const PATTERNS = Object.entries(CLUES).map(([category, words]) => ({
  category: category as Category,
  pattern: new RegExp(`\\b(?:${words.replaceAll(' ', '|')})s?\\b`, 'gi'),
}));

/** The category with the most clue words in the text. */
export function guessCategory(text: string): Category {
  let best = { category: 'society' as Category, clues: 0 };
  for (const { category, pattern } of PATTERNS) {
    const clues = text.match(pattern)?.length ?? 0;
    if (clues > best.clues) best = { category, clues };
  }
  return best.category;
}
