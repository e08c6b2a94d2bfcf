import type { Category } from '@evenbrief/core/contract/categories';

/** Model-written kinds of news in each category, with a semicolon between them. */
export const CATEGORY_EXAMPLES: Partial<Record<Category, string>> = {
  politics: `Voters go to the polls in a general election;
    Opposition candidate wins the presidency; Prime minister resigns as the coalition collapses;
    President nominates an ally to lead an agency; Senators question a cabinet nominee;
    Parliament debates and passes a bill; Party leader faces a challenge from lawmakers;
    Leaders meet for talks on a state visit; Country expels a diplomat and imposes sanctions;
    Protesters march against the government; Poll shows the ruling party losing support;
    Donor gives millions to a political campaign; Politician criticises a rival in an interview;
    President issues a pardon or an executive order; Top court rules on a constitutional challenge;
    Ministers set out the budget and public spending plans;
    Government announces immigration and border policy;
    Governor appoints a successor to a vacant seat;
    Nominee withdraws amid questions over past conduct; Lawmaker defects to another party;
    Mayor announces a run for higher office; Prime minister sets out priorities in a speech;
    Minister quits over a scandal; Ethics committee investigates a member;
    New head of the civil service is named; Court annuls an election or bars a candidate;
    President faces impeachment; Police clash with demonstrators outside parliament;
    Dissident or opposition leader is freed; Foreign ministers discuss closer relations;
    Government reforms how its departments work; Funding deadline threatens a shutdown;
    Leader warns or mocks another country; Party elects its chair`,
  conflict: `Air strikes kill civilians in a besieged city;
    Rebels capture a town from government forces; Missile and drone attack hits the capital;
    Warring sides agree a ceasefire and hostage release; Allies send weapons and military aid;
    Troops advance along the front line;
    Navy and air force hold military drills near a disputed border; Militants ambush soldiers;
    Army reports its war casualties; Aid cannot reach people displaced by fighting;
    Nuclear weapons programme and missile test; Regime falls to insurgents in a civil war;
    Suicide bombing claimed by an armed group; Prisoners of war are exchanged;
    Sectarian or tribal clashes kill dozens; Bomb kills an official in occupied territory;
    Truce is broken by cross-border fire; Hostage held by militants is confirmed dead;
    Hospital is hit as the army steps up its offensive; Rights group accuses a state of war crimes;
    Alliance debates membership and defence spending;
    Warships and fighter jets enter disputed waters;
    Intelligence chief warns of sabotage by hostile states; Mediators resume peace negotiations;
    Civilians flee as a town falls; Attack knocks out a warring country's power grid`,
  crime: `Man arrested and charged with murder; Police hunt a gunman after a shooting;
    Jury finds the defendant guilty at trial; Woman jailed for fraud;
    Teenager stabbed in a street attack; Officers seize drugs from a smuggling gang;
    Thieves steal goods in a robbery; Former official accused of bribery and corruption;
    Man accused of rape and sexual abuse; Detectives investigate after a body is found;
    Court hears how the victim was killed; Prosecutors seek a long prison sentence;
    Arson attack treated as a hate crime; Police appeal over a missing person;
    Gang violence and kidnappings; Inmate is executed; Officers open fire on a suspect;
    Police clear a building after a threat; Terrorism suspect faces trial;
    Foreign national charged with spying or arms trafficking; Passenger assaulted and badly hurt;
    Driver sentenced for causing death while drunk;
    Closing arguments begin in a manslaughter trial; Reward offered in an unsolved killing;
    Officer dismissed or charged over misconduct; Parents accused of abusing their child;
    Scammers cheat victims out of savings; Prisoner escapes or dies in custody;
    Conviction is overturned on appeal; Famous performer sued over sexual assault;
    Pupils wounded in a school shooting; Investigators break up a money laundering network;
    Man held after carrying a weapon; Vandals damage a memorial; Activist fights extradition`,
  disaster: `Earthquake destroys buildings;
    Storm brings high winds, power cuts and travel disruption;
    Floods force thousands from their homes; Wildfire spreads and residents are evacuated;
    Volcano erupts; Plane crashes, killing those on board; People injured in a road crash;
    Child dies after being hit by a car; Train derails; Boat sinks and passengers drown;
    Explosion and fire at a building; Rescuers search for missing climbers;
    Forecasters issue a warning of heavy snow; Workers trapped after a collapse;
    Person killed by an animal; Inquest hears that a man died in a fall;
    Wreckage and bodies are recovered from the sea;
    Dozens die in a crowd crush at a stadium or festival;
    Vehicle accidentally runs into spectators; Sinkhole opens and homes are evacuated;
    Gas leak or carbon monoxide kills a family; Aircraft makes an emergency landing;
    Man falls overboard and is lost at sea; Heatwave or cold snap claims lives;
    Landslide buries a village; Tsunami warning is issued; Bus plunges off a road;
    Falling tree kills a driver; Lost hiker is found alive`,
  business: `Company agrees to buy a rival; Firm reports profits and its shares rise;
    Central bank changes interest rates; Inflation and consumer prices rise;
    Employers add jobs as wages grow; Manufacturer cuts jobs and closes a factory;
    Workers strike over pay; New tariffs and export restrictions; Countries sign a trade agreement;
    House prices and mortgages; Chief executive steps down; Retailer in debt files for bankruptcy;
    Competition regulator investigates a company; Stock markets, oil prices and currencies;
    Economy grows more slowly than forecast; Shoppers spend more in the holiday sales;
    Bank charges customers new fees; Company settles a lawsuit;
    Collapsed brand is rescued by a buyer; Chain goes into administration and shuts stores;
    Carmaker unveils a new model; Airline adds routes or orders aircraft;
    Utility raises bills and seeks funding; Judge blocks a merger;
    Shareholders vote on executive pay; Firm plans a stock market listing;
    Newspaper or broadcaster is sold; Oil producers agree output cuts;
    Government subsidy for a new plant; Survey shows confidence among firms falling;
    Lender agrees a loan to a country; Fast food chain changes its menu;
    Minimum wage and workers' rights; Cryptocurrency reaches a record;
    Family fights for control of a business empire; Farmers face falling incomes;
    Energy supplier is owed unpaid bills`,
  technology: `Company releases an artificial intelligence model;
    New smartphone and gadgets launched; Hackers steal data in a cyberattack;
    Social media app adds features or faces a ban; Software update fixes a security flaw;
    New computer chip is unveiled; Online service suffers an outage; Self-driving cars and robots;
    Regulator acts on online privacy and personal data; Chatbot gives harmful answers;
    Mobile networks and satellite internet; Search engine adds a new tool;
    Laptop, watch or headset goes on sale; Operating system gets an update;
    State-backed hackers break into phone networks; Platform changes its moderation rules;
    Start-up builds a supercomputer; Advance in quantum computing;
    Messaging service adds encryption; Undersea data cable is cut`,
  science: `Astronomers observe a distant planet; Space agency launches a mission to the Moon;
    Archaeologists uncover ancient remains; Fossil reveals a new species;
    Physicists report an experiment; Study of genes sheds light on human evolution;
    Researchers study animal behaviour; Asteroid passes close to Earth;
    Astronauts return from the space station; Rocket launch is delayed;
    Telescope images a black hole; Ancient diet revealed by old bones;
    Expedition discovers unknown creatures; Chemists create a new material;
    Mathematician solves an old problem; Historians decode an old manuscript;
    Satellite will study the Sun`,
  health: `Outbreak of an infectious disease spreads; Regulator approves a new drug or vaccine;
    Hospitals struggle with waiting lists; Study links diet and exercise to the risk of illness;
    Food recalled over contamination; Cancer treatment helps patients in a trial;
    Health insurer changes its coverage; Inquiry finds failures in medical care;
    Mental health and addiction services; Leader has surgery in hospital;
    Doctors warn of rising flu cases; Mystery illness kills dozens;
    Bird flu found in livestock and milk; Shortage of nurses and midwives;
    Smoking, vaping and alcohol rules; Weight-loss injections offered to patients;
    Baby died after failings in maternity care; Blood test detects dementia early;
    Guidelines change on screening; Surgeons perform a first transplant;
    Access to abortion and contraception`,
  environment: `Climate change makes this the hottest year; Countries negotiate cuts in emissions;
    Plastic waste and chemical pollution; Species listed as endangered;
    Forests and habitats are destroyed; Ice melts and sea levels rise;
    Wind and solar power replace coal; Sewage pollutes rivers;
    Oil drilling planned in a protected area; Drought dries out land;
    Conservationists protect wild animals; Court hears a case on climate obligations;
    Hunting rules for predators are eased; Rare bird breeds again; Oil spill fouls the coast;
    Agency bans toxic chemicals; Smog chokes a city; Invasive species threatens native wildlife;
    Whales strand on a beach; Climate activists take on an oil company`,
  society: `Schools and teachers face new rules; University changes its admissions policy;
    Shortage of housing leaves families homeless; Rail and bus services change for passengers;
    Church leaders and worshippers hold a ceremony; Historic building reopens after restoration;
    Refugees and migrants seek asylum; Campaigners win a case on equal rights and discrimination;
    Population ages as births fall; Benefits, pensions and childcare for families;
    Charity volunteers help a community; Passenger causes a disturbance on a flight;
    New road or bridge opens; Survey shows changing habits, language and customs;
    Dictionary picks a popular word or phrase; Most popular baby names are published;
    Disabled customer is turned away and gets an apology;
    Court weighs the rights of gay and transgender people; Poor families rely on food banks;
    Signal fault delays commuters; Traveller boards a plane without a ticket;
    Town is named the best place to live; Residents celebrate a holiday tradition;
    Oldest person dies or a world record is set; Lottery winner claims a jackpot;
    Care homes and support for the elderly; Museum returns ancient artefacts;
    Exam results and reading standards; Pets and animal welfare;
    Visa rules change for workers and students; Tourists crowd a city`,
  sports: `Team wins a football match with a late goal; Club sacks its manager;
    Player signs a record contract; Batsman scores a century in the Test; Driver wins the race and the title;
    Quarterback leads his team to the playoffs; Tennis champion reaches the final;
    Athlete is injured or banned for doping; Country chosen to host the tournament;
    Coach speaks about his players after a defeat; League disciplines a referee or player; Boxer wins a title fight`,
  entertainment: `Film tops the box office; Nominations announced for film and television awards;
    Singer releases an album and goes on tour; Actor cast in a new series or play;
    Broadcaster cancels a television show; Artist wins an art prize; Novelist or poet dies;
    Veteran actor or musician dies; Film memorabilia or a painting sells at auction;
    Music festival names its headliners; New video game is released; Presenter leaves a programme;
    Trailer released for a sequel; Streaming service lists its most played artists;
    Reality show crowns a winner; Concert tour ends; Comedian releases a special;
    Musical opens on stage; Television host steps aside after complaints; Band splits or reunites;
    Gallery opens an exhibition; Book wins a literary prize`,
  celebrity: `Famous couple announce their engagement or divorce; Star has a baby;
    Prince and princess attend a royal event; Actor opens up about health and private life;
    Pop star's parent or relative dies; Reality television star responds to rumours;
    Celebrities show their outfits on the red carpet;
    Television personality apologises for behaviour;
    Talk show host denies rumours about her home and marriage; Singer reveals an illness;
    Famous actor is taken to hospital; King and queen host a banquet;
    Influencer's post angers fans; Stars feud on social media; Model poses for a magazine;
    Actress talks about her family in a memoir`,
};
