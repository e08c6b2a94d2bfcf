import { anyPhrase, wordSet } from '../text/wordList.ts';

/** One of these makes a sentence a judgement. Plurals, tenses and adverbs are found from them. */
export const LOADED_WORDS = wordSet(`abhorrent abject abominable absurd absurdity abysmal alarmist
  alarmism amazing apocalyptic apologist appalling arrogance arrogant asinine astonishing astounding
  atrocious audacity awesome awful baffling barbaric barbarism baseless bash belligerent berate bigot
  bigoted bigotry bizarre blatant blistering bloated bloodbath bloodthirsty blunder bluster bogus
  bombastic bombshell bonkers boondoggle botched brainwash brash brazen breathtaking brilliant buffoon
  bungle cabal callous carnage charade charlatan childish chilling clueless coddle colossal comical
  concoct condescending contemptible cowardice cowardly crackpot crass craven crazed crazy creepy
  cronies crony cronyism cruel cynical damning dastardly dazzling debacle deceitful delightful
  delusion delusional demagogue demagoguery demented demonise demonize deplorable depraved deranged
  despicable despot diabolical diatribe disastrous disgrace disgraced disgraceful disgusting dishonest
  disingenuous dismal dodgy dogma doomed draconian dreadful dubious dumb dystopian egregious elitist
  embarrassing embattled enrage evil eviscerate excoriate exorbitant fabulous fanatic fanatical
  fantastic farce farcical fascinating fawning fearmongering feckless feeble fiasco filthy flagrant
  flimsy folly foolish frenzy frightening fuming furious furor furore fury ghastly glaring gloat
  glorious gorgeous greed greedy grift grifter grisly grotesque gruesome gullible hapless harrowing
  hateful havoc heartbreaking heartless heartwarming heinous hellish heroic hideous hilarious
  horde horrendous horrible horrid horrific horrifying hubris humiliate humiliation hypocrisy
  hypocrite hypocritical hysteria hysterical ideologue idiocy idiot idiotic ignorant illegals immoral
  inane incoherent incompetence incompetent incredible indefensible indoctrinate indoctrination inept
  inexcusable infamous infuriate insane insanity insidious irrational irresponsible kowtow lackey
  lambast lambaste laughable leftist lefty loathsome loony ludicrous lunacy lunatic lurid madness
  magnificent maniac masterful masterpiece mayhem mendacious mindless miraculous miserable misguided
  monstrous moron moronic narcissist narcissistic nasty nefarious nightmare nightmarish nonsense
  nonsensical notorious obnoxious odious orwellian outlandish outrageous pander paranoia paranoid
  pathetic peddle pernicious perverse phoney phony pitiful pointless pompous preposterous puppet rabid
  rant reckless repellent reprehensible repugnant repulsive ridiculous rotten ruinous ruthless
  sanctimonious savage scandalous scaremongering scary scathing scourge screed selfish senseless
  sensational shady sham shambles shambolic shameful shameless shill shocker shocking shoddy shrill
  sickening silly sinister sleazy smug sneer sordid spew spineless staggering stooge stunning stupid
  stupidity superb sycophant terrible terrific terrifying thug tirade toothless tragic travesty
  treacherous tyrannical tyranny tyrant ugly unbelievable unconscionable unforgivable unhinged
  unthinkable useless vicious vile vindictive vitriol vitriolic wacky warmonger whine whopping wicked
  woeful woke wonderful worthless wretched zealot zealotry
  admittedly alas arguably frankly fortunately hopefully ironically luckily obviously predictably
  sadly supposedly surely thankfully undoubtedly unfortunately unsurprisingly`);

/** These colour a sentence, but plain reports use them too, so it takes two. */
export const COLOURED_WORDS = wordSet(`absolutely actually agenda aggressive alarming alien amnesty
  anger angry anyway apparently authoritarian awkward backlash bad beautiful beloved betray betrayal
  bias biased bitter blast blind boast bold brag brave brutal bully catastrophe catastrophic
  certainly chaos chaotic clearly clever completely conspiracy contempt contentious controversial
  convenient corrupt costly cripple crusade crush cult dangerous dare decent decry deeply defiant
  definitely derail deride desperate destructive devastating dire dirty disdain distort disturbing
  divisive dramatic drastic dysfunctional eager elite embolden embrace endless enormous entirely epic
  erode essentially even exactly excellent excessive exciting excuse exploit extraordinary extreme
  extremism extremist fake falsehood fantasy fascism fascist fierce fiery flawed flout fool fraught
  fringe frustrating genuine gimmick good great grim hardline hardly harsh hate hatred hell hoax honest
  hostile huge hype iconic ideological ideology ignorance ignore immense impossible impressive
  incendiary indeed inevitable inflame inflammatory inhumane insult intolerable ironic irony lavish lazy
  legendary liar liberal lies literally mainstream massive meddle meltdown menace mere mess militant
  misleading misogynistic misogyny mob mock moral myth naive narrative nativist naturally obscene
  obsess obsession obvious ominous onslaught oppressive outrage outright outspoken overwhelming
  painful panic partisan perfect perhaps perpetuate petty plague ploy poisonous populist
  precisely pretend pretty privilege problematic profound propaganda provocative quite racist racism
  radical rage rampant rather reactionary real reality really regime relentless remarkable rhetoric
  ridicule sabotage scapegoat scramble seem seemingly shame simply skyrocket smear socialism
  socialist somehow spectacle spectacular stark startling staunch stoke strange stubborn stunt
  supposed supremacist supremacy surprising sweeping totalitarian totally tout toxic tremendous
  trope troubling true truly truth unacceptable undermine unfair unfounded unjust unleash
  unprecedented utter virulent weak weaponise weaponize weird wild wise worrying worse worst wrong
  xenophobia xenophobic`);

export const LOADED_PHRASE = anyPhrase(
  'slam(?:s|med|ming)?(?! into| shut| on the brakes| the door)',
  'lash(?:es|ed|ing)? out',
  '(?:rips?|ripped|tears|tore) into',
  '(?:sparks?|sparked|sparking|provok\\w+) (?:\\w+ )?(?:outrage|fury|uproar|firestorm)',
  '(?:sends?|sent|sending) shock ?waves',
  '(?:major|huge|massive|crushing|bitter|devastating) blow',
  'shock (?:move|decision|twist|claim|result|exit)',
  'jaw.dropping|eye.watering|eye.popping|mind.(?:blowing|boggling)|gut.wrenching|game.chang\\w+',
  'so.called|ill.(?:advised|conceived)|half.baked|tone.deaf|heavy.handed|short.?sighted|self.serving',
  'far.fetched|long.overdue|much.needed|well.deserved|thinly.veiled|fear.monger\\w*|hell.?bent',
  'witch.hunt|power.grab|dog.whistle\\w*|virtue.signal\\w*|race.bait\\w*|cancel culture|un.american',
  'political(?:ly)? correct\\w*|radical left|open.borders|slap in the face|train wreck of',
  'of course|no wonder|no doubt|no surprise|needless to say|make no mistake|let alone|high time',
  "after all,|to be fair|in other words|it is time|it[’']s time"
);

export const COLOURED_PHRASE = anyPhrase(
  '(?:far|hard|ultra|alt).(?:left|right)',
  '(?:left|right).wing\\w*',
  'in fact|at all|at best|at worst|nothing (?:but|more|less)|far (?:from|more|too)|all too|as if',
  'once again|yet another|doubl\\w+ down|war on|too (?:much|many|little|long|often)'
);
