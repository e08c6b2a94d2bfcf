import { sampleArticle } from './sampleArticle.ts';

import type { Article } from '@evenbrief/server/storage/schema/articles';

type Wording = [title: string, text: string];

const FERRY: Wording[] = [
  [
    'Ferry sinks off Skarvik, killing 12',
    'A passenger ferry sank off Skarvik after striking rocks, killing 12 people, police said. Rescue crews pulled 80 passengers from the water.',
  ],
  [
    'Skarvik ferry sinking leaves 12 dead',
    'Police said 12 people died when a passenger ferry hit rocks near Skarvik. A school is sheltering the 80 rescued passengers.',
  ],
  [
    'Rescue crews save 80 passengers from ferry off Skarvik',
    'Rescue crews saved 80 passengers from a ferry that sank on rocks off Skarvik. Police confirmed that 12 people had died.',
  ],
  [
    'Passenger ferry hits rocks and sinks near Skarvik',
    'Twelve people died after a ferry sank near Skarvik, according to police. Rescue helicopters searched the water for passengers all night.',
  ],
  [
    'Police confirm 12 deaths in Skarvik ferry sinking',
    'The sinking of a passenger ferry on rocks outside Skarvik killed 12 people, police confirmed. Rescue boats brought survivors ashore.',
  ],
  [
    'Ferry passengers rescued as vessel sinks at Skarvik',
    'A ferry with 92 people aboard struck rocks and sank at Skarvik. Police said rescue teams found 80 passengers alive.',
  ],
];

const UNRELATED: Wording[] = [
  [
    'Orwen Bank closes 40 branches',
    'Orwen Bank is closing 40 branches across Wales. The lender employs 300 clerks in them.',
  ],
  [
    'Astronomers photograph distant comet',
    'Astronomers in Chile photographed a comet beyond Neptune. One orbit lasts 9,000 years.',
  ],
  [
    'Parliament approves housing budget',
    'Parliament approved a housing budget worth £4 billion. Builders receive the first grants in June.',
  ],
  [
    'Measles vaccine reaches remote villages',
    'Nurses delivered measles vaccine to 60 remote villages in Nepal. The campaign covers 20,000 children.',
  ],
  [
    'Museum recovers stolen painting',
    'A museum in Ghent recovered a painting stolen in 1974. Experts valued the canvas at €2 million.',
  ],
];

/** Six newsrooms' own reports of one event, `gap` hours apart. */
export const ferry = (hour: number, gap = 0.02): Article[] =>
  FERRY.map(([title, text], index) => sampleArticle(hour + index * gap, title, text));

/** Up to five events that have nothing in common, each from one newsroom. */
export const otherNews = (hour: number, count: number): Article[] =>
  UNRELATED.slice(0, count).map(([title, text]) => sampleArticle(hour, title, text));
