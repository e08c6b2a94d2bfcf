import { wordSet } from '@evenbrief/core/editorial/text/wordList';

/** Up to four capitals are spelled out, except these acronyms and words written for emphasis. */
export const SAID_AS_WORDS = wordSet(`
  AIDS ASIC ASIO CERN COP DACA DOGE FEMA FIFA ICE IKEA ISIL ISIS ISRO LEGO MAGA NASA NATO NICE NOAA
  OPEC OSHA PIN SARS SEAL SEBI SIM SNAP SWAT UEFA UKIP
  ALL AND BIG FOR FREE HUGE LIVE NEW NEWS NOT ONE THE THIS TIME TWO VERY YOU
`);

/** Longer runs of capitals are said as words, except these. */
export const LONG_INITIALS = wordSet('CSIRO LGBTQ OCCRP OHCHR UNHCR UNODC');

/** What the voice gets wrong, spelled so that it gets it right. */
export const RESPELLINGS: Record<string, string> = {
  AfD: 'AFD',
  Albanese: 'Alba-neezy',
  ASEAN: 'Ahsee-ahn',
  Barnier: 'Barnyay',
  'Cite Soleil': 'Seetay So-lay',
  'Cité Soleil': 'Seetay So-lay',
  Covid: 'Kohvid',
  COVID: 'Kohvid',
  Elon: 'Eelonn',
  Emmanuel: 'Emman-yoo-el',
  Erdogan: 'Airdo-ahn',
  Erdoğan: 'Airdo-ahn',
  Evenbrief: 'Even Brief',
  'Fianna Fáil': 'Feeanna Foyle',
  'Fine Gael': 'Finna Gale',
  FTSE: 'Footsie',
  Guterres: 'Goo-terrish',
  Hamas: 'Hum-oss',
  Hezbollah: 'Hez-bo-lah',
  Houthi: 'Hoothee',
  Houthis: 'Hoothees',
  Huawei: 'Wah-way',
  Iran: 'Irahn',
  Keir: 'Keer',
  Kyiv: 'Keev',
  Lviv: 'Luh-veev',
  Macron: 'Ma-kron',
  Merz: 'Mairts',
  Michel: 'Michelle',
  Milei: 'Mee-lay',
  mpox: 'em-pox',
  Netanyahu: 'Netan-yahhoo',
  OPEC: 'Oh-peck',
  Putin: 'Pootin',
  Rafah: 'Rahfa',
  RTÉ: 'RTE',
  Scholz: 'Sholts',
  'Saint Louis': 'Saint Lewis',
  'Sinn Fein': 'Shin Fane',
  'Sinn Féin': 'Shin Fane',
  Tbilisi: 'Tuh-bleesee',
  Tinubu: 'Tee-nooboo',
  Trudeau: 'Troo-doe',
  Türk: 'Turk',
  Umayyad: 'Oo-my-ad',
  UNESCO: 'Yoonesco',
  UNRWA: 'Unruh',
  USAID: 'US AID',
  Uyghur: 'Weeger',
  Uyghurs: 'Weegers',
  'von der Leyen': 'von der Lion',
  Xi: 'Shee',
  Xinjiang: 'Shin-jahng',
  Zelenskiy: 'Zelenski',
  Zelensky: 'Zelenski',
  Zelenskyy: 'Zelenski',
};
