import { anyPhrase, wordSet } from '../text/wordList.ts';

/** One of these makes a sentence a judgement. Plurals, tenses and adverbs are found from them. */
export const LOADED_WORDS = wordSet(`
  abhorrent abject abominable absurd absurdity abysmal admittedly alarming alarmism alarmist alas
  amazing apocalyptic apologist appalling arguably arrogance arrogant asinine astonishing astounding
  atrocious audacious audacity awesome awful baffling barbaric barbarism baseless bash beleaguered
  belligerent beloved berate bigot bigoted bigotry bizarre blatant blistering bloated bloodbath
  bloodthirsty blunder bluster bogus bold bombastic bombshell bonkers boondoggle botched brainwash
  brash brazen breathtaking brilliant brutal buffoon bungle cabal callous carnage catastrophic
  chaotic charade charlatan childish chilling clueless coddle colossal combative comical concoct
  condescending contemptible controversial cowardice cowardly crackpot crass craven crazed crazy
  creepy cronies crony cronyism cruel cynical damning dastardly dazzling debacle deceitful
  delightful delusion delusional demagogue demagoguery demented demonise demonize deplorable
  depraved deranged despicable despot devastating diabolical diatribe dire disastrous disgrace
  disgraced disgraceful disgusting dishonest disingenuous dismal distressing disturbing divisive
  dizzying dodgy dogma doomed draconian dramatic drastic dreadful dubious dumb dystopian egregious
  elitist embarrassing embattled enrage epic evil eviscerate evocative excoriate exorbitant fabulous
  fanatic fanatical fantastic farce farcical fascinating fawning fearmongering feckless feeble
  fiasco filthy flagrant flimsy folly foolish fortunately frankly frenzy frightening fuming furious
  furor furore fury ghastly glaring gloat glorious gorgeous greed greedy grift grifter grim grisly
  grotesque gruesome gullible hapless harrowing hateful havoc heartbreaking heartless heartwarming
  heinous hellish heroic hideous hilarious hopefully horde horrendous horrible horrid horrific
  horrifying hubris humiliate humiliation hypocrisy hypocrite hypocritical hysteria hysterical
  iconic ideologue idiocy idiot idiotic ignorant illegals immoral impassioned impressive inane
  incoherent incompetence incompetent incredible indefensible indoctrinate indoctrination inept
  inexcusable infamous infuriate insane insanity insidious ironically irrational irresponsible
  jarring kowtow lackey lambast lambaste laughable lavish leftist lefty legendary loathsome loony
  luckily ludicrous lunacy lunatic lurid madness magnificent maniac masterful masterpiece mayhem
  mendacious mindless miraculous miserable misguided monstrous moron moronic narcissist narcissistic
  nasty nefarious nightmare nightmarish nonsense nonsensical notorious obnoxious obviously odious
  orwellian outlandish outrageous pander paranoia paranoid pathetic peddle pernicious perverse
  phoney phony pitiful pointless pompous predictably preposterous puppet rabid rant reckless
  remarkable repellent reprehensible repugnant repulsive ridiculous rotten ruinous ruthless sadly
  sanctimonious savage scandalous scaremongering scary scathing scourge screed selfish sensational
  senseless shady sham shambles shambolic shameful shameless shill shocker shocking shoddy shrill
  sickening silly sinister sleazy smug sneer sordid spectacular spew spineless staggering startling
  staunch stooge stunning stupid stupidity superb supposedly surely surprising sycophant tasteless
  terrible terrific terrifying thankfully thug tirade toothless tragic travesty treacherous
  troubling tyrannical tyranny tyrant ugly unacceptable unbelievable unconscionable undoubtedly
  unforgivable unfortunately unhinged unsurprisingly unthinkable uproar useless vicious vile
  vindictive vitriol vitriolic wacky warmonger whine whopping wicked woeful woke wonderful worrying
  worthless wretched zealot zealotry`);

/** These colour a sentence, but plain reports use them too, so it takes three. */
export const COLOURED_WORDS = wordSet(`
  absolutely actually agenda aggressive alien amnesty anger angry anyway apparently authoritarian
  awkward backlash bad beautiful betray betrayal bias biased bitter blast blind boast brag brave
  bully catastrophe certainly chaos clearly clever completely conspiracy contempt contentious
  convenient corrupt costly cripple crusade crush cult dangerous dare decent decry deeply defiant
  definitely derail deride desperate destructive dirty disdain distort dysfunctional eager elite
  embolden embrace endless enormous entirely erode essentially even exactly excellent excessive
  exciting excuse exploit extraordinary extreme extremism extremist fake falsehood fantasy fascism
  fascist fierce fiery flawed flout fool fraught fringe frustrating genuine gimmick good great
  hardline hardly harsh hate hatred hell hoax honest hostile huge hype ideological ideology
  ignorance ignore immense impossible incendiary indeed inevitable inflame inflammatory inhumane
  insult intolerable ironic irony lazy liar liberal lies literally mainstream massive meddle
  meltdown menace mere mess militant misleading misogynistic misogyny mob mock moral myth naive
  narrative nativist naturally obscene obsess obsession obvious ominous onslaught oppressive outrage
  outright outspoken overwhelming painful panic partisan perfect perhaps perpetuate petty plague
  ploy poisonous populist precisely pretend pretty privilege problematic profound propaganda
  provocative quite racism racist radical rage rampant rather reactionary real reality really regime
  relentless rhetoric ridicule sabotage scapegoat scramble seem seemingly shame simply skyrocket
  smear socialism socialist somehow spectacle stark stoke strange stubborn stunt supposed
  supremacist supremacy sweeping totalitarian totally tout toxic tremendous trope true truly truth
  undermine unfair unfounded unjust unleash unprecedented utter virulent weak weaponise weaponize
  weird wild wise worse worst wrong xenophobia xenophobic`);

export const LOADED_PHRASE = anyPhrase(
  '(?<!grand |poetry )slam(?:s|med|ming)?(?! into| dunk| shut| on the brakes| the door|(?: \\S+){1,3} (?:onto|into|against|to the ground))',
  'lash(?:es|ed|ing)? out|blasted(?! off| through| into| open)|nosedive[sd]?|yet again|fierce (?:debate|backlash|row)',
  '(?:rips?|ripped|tears|tore) into',
  '(?:sparks?|sparked|sparking|provok\\w+) (?:\\w+ )?(?:outrage|fury|uproar|firestorm)',
  '(?:sends?|sent|sending) shock ?waves|(?:shock|stunn)ed the (?:nation|country|world)',
  '(?:major|huge|massive|crushing|bitter|devastating) blow',
  'shock (?:\\w+ ){0,2}(?:move|decision|twist|claim|result|exit|win|defeat|resignation|announcement|pardon)',
  'explosive (?:claim|exchange|allegation|row|interview|testimony)s?',
  '(?:torrent|storm|wave|firestorm|barrage|mountain) of (?:hate|anger|abuse|criticism|outrage|allegations)',
  '(?<!(?:train|tram|car|carriage|wagon|locomotive)s?\\b.*)(?:went|goes|gone) off the rails',
  '(?:went|goes) ballistic|(?:highly|much|hotly).anticipated|poverty.stricken',
  'jaw.dropping|eye.watering|eye.popping|mind.(?:blowing|boggling|numbing)|gut.wrenching|game.chang\\w+',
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
