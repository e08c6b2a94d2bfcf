import { termOf } from '@evenbrief/core/editorial/text/vocabulary';

/** Words that reports of one event use in place of each other, with a comma between the groups. */
const THEMES = `army military soldier troops junta coup, train rail railway locomotive derail carriage,
  strike walkout stoppage picket union, plane aircraft airliner airline jet flight pilot,
  ship vessel boat ferry capsize sink coastguard shipwreck drown, port dock docker wharf harbour container,
  bus coach lorry truck motorway highway, car carmaker automaker suv,
  flood rain downpour inundate deluge monsoon floodwater, earthquake tremor magnitude aftershock seismic,
  storm hurricane typhoon cyclone landfall, volcano volcanic eruption lava ash, landslide mudslide,
  heatwave heat temperature, fire wildfire bushfire flames burn firefighter inferno smoke fireball,
  explosion bomb detonate, shooting gunman gunfire rifle, stabbing knife, kidnap abduct hostage ransom,
  theft steal thieves robbery heist burglar, missile drone airstrike shelling, ceasefire truce peace,
  resign departure oust successor, election ballot voter runoff turnout,
  corruption graft bribe bribery kickback, sentence jail convict verdict guilty,
  interest borrowing benchmark monetary policymaker, unemployment jobless, layoff redundancy job workforce,
  merger takeover acquire acquisition buyout, bankrupt bankruptcy insolvency creditor bust,
  tariff duty levy, pact treaty accord, budget deficit fiscal, pension retirement pensioner,
  wage salary, recall defect faulty, hack hacker cyber cyberattack ransomware breach intrusion,
  outbreak virus infection epidemic vaccine, hospital clinic patient doctor medic, drug pill medicine therapy,
  blackout outage electricity grid, protest demonstrator protester demonstration, migrant asylum refugee,
  orbit spacecraft astronaut lunar moon lander, bridge viaduct, mine miner colliery, chip chipmaker semiconductor,
  novelist author writer novel, factory plant refinery, school pupil teacher classroom`;

const THEME_BY_TERM = new Map(
  THEMES.split(',').flatMap((group, theme) =>
    (group.match(/\w+/g) ?? []).map((word) => [termOf(word), theme] as const)
  )
);

export const themeOf = (term: string): number | undefined => THEME_BY_TERM.get(term);
