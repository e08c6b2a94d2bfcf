import type { Category } from '@evenbrief/core/contract/categories';

export type CategoryScores = Map<Category, number>;

/** What a word that has other uses counts for, beside one that seldom has. */
const HINT_WEIGHT = 0.35;

/** A hyphen joins two words into one clue, which then stands in for both. */
const CLUES: Partial<Record<Category, { sure: string; hints: string }>> = {
  politics: {
    sure: `election electoral reelection parliament parliamentary senate senator congress congressman
      congresswoman congressional lawmaker legislator legislature cabinet coalition impeach impeachment
      referendum ambassador republican democrat gop tory tories pardon clemency presidency presidential
      political politics politician diplomat diplomatic diplomacy embassy envoy consulate ballot voter
      caucus no-confidence martial-law white-house downing-street executive-order state-visit summit
      treaty constitution far-right populist junta coup inauguration sworn-in reshuffle filibuster veto
      foreign-policy foreign-minister ruling-party civil-service civil-servant bipartisan`,
    hints: `president minister government vote party bill law governor mayor secretary opposition
      nominee nominate nomination pick appoint campaign poll protest protester sanction mp pm labour
      conservative liberal administration policy leader resign candidate chancellor speaker talks ties
      committee donor legislation budget amendment deportation transition sen rep supreme-court
      justice-department officials regime asylum immigration`,
  },
  conflict: {
    sure: `war ceasefire cease-fire truce troops rebel airstrike air-strike missile militia militant
      insurgent insurgency shelling artillery bombardment invasion front-line frontline warplane warship
      drone-strike drone-attack military-aid armed-forces jihadist paramilitary landmine ammunition
      nuclear-weapon chemical-weapon buffer-zone peacekeeper genocide battlefield hamas hezbollah idf
      houthi isis islamic-state nato gaza sectarian peace-deal peace-talks`,
    hints: `military army soldier navy forces offensive fighter weapons arms hostage bomb bombing attack
      strikes clash fighting seize capture defence defense drills regime overthrow topple ukraine
      israeli siege drone occupied violence`,
  },
  crime: {
    sure: `arrest murder murderer homicide manslaughter jail sentenced convict conviction prosecutor
      prosecution fraud suspect stab stabbing theft thief thieves robbery burglary guilty acquit smuggler
      smuggling trafficking gunman shooter shooting killer jury juror rape raping rapist arson cartel gang
      cocaine heroin fentanyl methamphetamine narcotics drug-bust drug-seizure
      kidnap kidnapping abduct indict indictment manhunt bribery laundering felony
      sexual-assault sex-offender paedophile stalking stalker scam scammer extortion embezzlement
      detective crime criminal charged-with shot-dead death-sentence bail extradition mugshot
      fires-shot fired-shot shots-fired open-fire opened-fire bomb-threat espionage`,
    hints: `police charge trial court judge prison prisoner inmate accuse allegedly assault abuse victim
      stolen steal stole investigation investigator officer sheriff fbi killing shot terrorist terror
      corruption custody plead verdict sentence execution raid knife gun offence
      violent`,
  },
  disaster: {
    sure: `earthquake quake aftershock tsunami flood floodwater hurricane typhoon cyclone tornado
      wildfire bushfire brushfire blaze firefighter eruption erupt volcano landslide mudslide avalanche
      derail derailment capsize shipwreck stampede snowstorm blizzard sinkhole storm crash collision
      accident aground blackout heatwave snowfall rescuer drown pile-up gas-leak`,
    hints: `fire explosion blast evacuate evacuation rescue collapse snow rain weather winds injured
      trapped missing survivor crush sink sank wreckage debris emergency search overturn climber
      hiker power-cut outage lifeboat coastguard fatal hit-by injuries overboard death-toll`,
  },
  business: {
    sure: `economy economic inflation recession gdp profit revenue earnings merger takeover acquisition
      buyout tariff investor shareholder stocks stock-market wall-street retailer bankruptcy insolvency
      unemployment layoff redundancy interest-rate central-bank federal-reserve mortgage bitcoin
      cryptocurrency crypto antitrust carmaker automaker insurer lender ipo trade-war trade-deal
      free-trade house-price job-cut jobless payroll hedge-fund private-equity manufacturer
      manufacturing business currency bond dividend`,
    hints: `company firm shares stock market bank trade price sales sale jobs import export factory airline
      store supermarket ceo executive union wage pay tax deal billion billionaire customer consumer
      industry invest investment growth debt loan fund subsidy workers strike cost rates oil steel
      brand chain buy sell finance financial fee bills regulator hiring bought sold buyer maker owner
      production administrators shoppers contract spending`,
  },
  technology: {
    sure: `ai artificial-intelligence chatbot chatgpt openai software app smartphone iphone android
      cyberattack cyber cybersecurity hacker ransomware malware spyware data-breach broadband internet
      machine-learning deepmind
      robot robotaxi self-driving algorithm quantum-computing computing computer laptop browser
      encryption gadget tech data-centre data-center`,
    hints: `chip semiconductor online digital google microsoft apple meta amazon tiktok facebook
      instagram whatsapp youtube social-media platform users data privacy hack cloud device technology
      battery autonomous website phone telecom`,
  },
  science: {
    sure: `spacecraft astronaut telescope astronomer fossil archaeologist archaeological palaeontologist
      paleontologist physicist physics nasa comet asteroid meteor galaxy lunar orbit dinosaur genome
      space-station space-agency black-hole exoplanet neanderthal prehistoric particle`,
    hints: `scientist researcher research study discover discovery ancient planet moon mars rocket space
      satellite species laboratory dna evolution experiment scientific`,
  },
  health: {
    sure: `vaccine vaccination virus disease outbreak epidemic pandemic infection flu covid measles malaria
      dengue cholera mpox ebola hiv polio salmonella listeria coli norovirus obesity diabetes dementia
      alzheimer nhs medicare medicaid fda cdc patient medicine mental-health public-health
      health-insurance clinical-trial weight-loss life-expectancy gp`,
    hints: `health healthcare hospital cancer doctor nurse medical clinic surgery drug treatment therapy
      illness symptom diagnosis screening pregnancy abortion recall diet heart blood smoking
      contamination ambulance`,
  },
  environment: {
    sure: `climate emissions carbon pollution pollutant wildlife conservation biodiversity deforestation
      endangered extinction renewable coral wetland mangrove glacier habitat sewage rainforest recycling
      global-warming fossil-fuel net-zero greenhouse environmental environmentalist ecosystem
      threatened-species wind-farm geothermal desertification pesticide microplastic rewilding epa
      invasive`,
    hints: `forest plastic solar turbine reef drought species nature ocean river arctic warming environment
      drilling coal energy whale bird insect bee beekeeper animal tree chemical toxic hottest`,
  },
  society: {
    sure: `school teacher pupil university education tuition admissions childcare homeless homelessness
      census church cathedral pope archbishop bishop religion religious charity library heritage welfare
      poverty lgbtq transgender discrimination birth-rate commuter public-transport dictionary`,
    hints: `student housing homes rent museum train rail railway bus bridge road passenger airport
      resident council community migrant refugee asylum immigration citizenship family children women
      rights racism holiday tourist tourism population volunteer college travel equal
      disabled disability elderly parents benefits language`,
  },
  sports: {
    sure: `football footballer soccer cricket cricketer rugby tennis golf golfer basketball baseball hockey
      netball boxing boxer chess marathon championship tournament goalkeeper midfielder striker
      quarterback wicket innings nfl nba mlb nhl fifa uefa olympic olympian paralympic grand-prix f1
      sprinter athlete athletics regatta playoff touchdown premier-league world-cup head-coach referee
      hat-trick semi-final quarter-final`,
    hints: `league cup champion coach medal club match player team season stadium title goal fans race
      racing manager cyclist swimmer`,
  },
  entertainment: {
    sure: `film movie album concert novel novelist poet playwright theatre theater opera orchestra song
      oscar grammy emmy bafta golden-globe box-office comedian comedy musical musician cinema broadway
      netflix sitcom sequel tv-show tv-series video-game songwriter filmmaker painter booker eurovision`,
    hints: `singer rapper actor actress festival television tv presenter music band tour star hollywood
      artist art author book award prize exhibition painting series stage drama documentary studio
      premiere streaming`,
  },
  celebrity: {
    sure: `celebrity royal-family duchess princess supermodel socialite paparazzi red-carpet reality-star
      buckingham-palace kensington-palace`,
    hints: `prince royal king queen duke wedding marry marries married divorce engagement dating romance
      girlfriend boyfriend influencer star singer rapper actor actress rumor rumour
      talk-show mansion famous`,
  },
};
/** Figures of speech, and names that hold a clue word. */
const NO_CLUES = `under-fire culture-war price-war bidding-war star-wars
  murder-hornet killer-whale
  crown-prince royal-commission royal-mail royal-navy first-class landslide-victory landslide-win storm-out flood-of`;

const WEIGHTS = new Map<string, [Category, number][]>(
  NO_CLUES.split(/\s+/).map((clue) => [clue, []])
);
for (const [category, { sure, hints }] of Object.entries(CLUES)) {
  for (const [words, weight] of [
    [sure, 1],
    [hints, HINT_WEIGHT],
  ] as const) {
    for (const clue of words.split(/\s+/))
      WEIGHTS.set(clue, [...(WEIGHTS.get(clue) ?? []), [category as Category, weight]]);
  }
}

const ENDINGS = [/s$/, /es$/, /d$/, /ed$/, /ing$/, /(?<=(.))\1(?:ed|ing)$/];

function asClue(words: string): string | undefined {
  if (WEIGHTS.has(words)) return words;
  if (!/[sdg]$/.test(words)) return undefined;
  return ENDINGS.map((ending) => words.replace(ending, '')).find((form) => WEIGHTS.has(form));
}

function cluesIn(text: string): Set<string> {
  const words =
    text
      .replaceAll('A.I.', 'AI')
      .toLowerCase()
      .match(/[a-z\d]+/g) ?? [];
  const clues = new Set<string>();
  for (let at = 0; at < words.length; at++) {
    const pair = asClue(`${words[at]}-${words[at + 1]}`);
    const clue = pair ?? asClue(words[at] ?? '');
    if (clue) clues.add(clue);
    if (pair) at++;
  }
  return clues;
}

/**
 * How strongly the words of these texts point to each category. Several different clues say more
 * than one that every text repeats.
 */
export function scoreClues(texts: [text: string, weight: number][]): CategoryScores {
  const mentions = new Map<string, number>();
  for (const [text, weight] of texts)
    for (const clue of cluesIn(text)) mentions.set(clue, (mentions.get(clue) ?? 0) + weight);

  const scores: CategoryScores = new Map();
  for (const [clue, count] of mentions) {
    for (const [category, weight] of WEIGHTS.get(clue) ?? [])
      scores.set(category, (scores.get(category) ?? 0) + weight * Math.sqrt(count));
  }
  return scores;
}

/** `society` is where news of no other kind goes. */
export function bestCategory(scores: CategoryScores): Category {
  return [...scores].sort((a, b) => b[1] - a[1])[0]?.[0] ?? 'society';
}
