import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';

import { briefsSchema } from '@evenbrief/core/contract/brief';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { frameLength } from '@evenbrief/server/briefs/audio/mp3';
import { LEAST_CONSEQUENCE } from '@evenbrief/server/editing/admission';
import { articles } from '@evenbrief/server/storage/schema/articles';
import { stories } from '@evenbrief/server/storage/schema/stories';

import { labelsOf } from '../news/labels.ts';
import { expectAll, expectNone } from './scenario.ts';

import type { Posting } from '../publishers/standInFeed.ts';
import type { Rig } from './rig/createRig.ts';
import type { Phone } from './rig/phone.ts';
import type { Finding } from './scenario.ts';
import type { Brief } from '@evenbrief/core/contract/brief';

const EDITION_ZONES = { US: 'America/New_York', GB: 'Europe/London', [WORLD]: 'Pacific/Auckland' };

const repeated = (values: string[]): string[] =>
  values.filter((value, index) => values.indexOf(value) !== index);

/** The fictional days are quiet enough to have room for every event that is news. */
function isNews({ title }: Posting): boolean {
  const labels = labelsOf(title);
  if (!labels) throw new Error(`No fictional report is titled "${title}".`);
  return !labels.skip && labels.scope !== 'local' && labels.consequence >= LEAST_CONSEQUENCE;
}

export async function auditStories({ db }: Rig, published: Posting[]): Promise<Finding[]> {
  const eventsByLink = new Map(published.map(({ link, event = link }) => [link, event]));
  const linkOf = ({ url }: { url: string }): string => new URL(url).pathname;
  const eventsOf = (reports: { url: string }[]): Set<string> =>
    new Set(reports.flatMap((report) => eventsByLink.get(linkOf(report)) ?? []));

  const storedLinks = (await db.select().from(articles)).map(linkOf);
  const written = await db.select().from(stories);
  const told = written.flatMap(({ sources }) => [...eventsOf(sources)]);
  const due = new Set(published.filter(isNews).map(({ link, event = link }) => event));
  return [
    expectAll(
      'Articles stored',
      new Set(storedLinks).intersection(eventsByLink).size,
      eventsByLink.size
    ),
    expectNone('Articles stored twice', repeated(storedLinks)),
    expectAll('Stories, one for each event that is news', written.length, due.size),
    expectNone('Events with no story', [...due.difference(new Set(told))]),
    expectNone('Events with two stories', repeated(told)),
    expectNone('Stories of what is not news', [...new Set(told).difference(due)]),
  ];
}

/** Follows the frame headers, which must lead exactly to the end of the file. */
function isWholeMp3(audio: Buffer): boolean {
  let offset = 0;
  while (audio[offset] === 0xff) offset += frameLength(audio, offset);
  return offset > 0 && offset === audio.length;
}

export async function auditBriefs(rig: Rig, phone: Phone, apiUrl: string): Promise<Finding[]> {
  const briefs: Brief[] = [];
  for (const [country, zone] of Object.entries(EDITION_ZONES)) {
    const { body } = await phone.request(`/briefs?country=${country}&tz=${zone}`);
    briefs.push(...briefsSchema.parse(body).briefs);
  }
  let playable = 0;
  for (const { audioUrl, audioBytes } of briefs) {
    const audio = Buffer.from(await (await fetch(apiUrl + audioUrl)).arrayBuffer());
    if (audio.length === audioBytes && isWholeMp3(audio)) playable += 1;
  }
  const files = await Array.fromAsync(glob('{briefs,clips}/*', { cwd: rig.mediaDir }));
  let whole = 0;
  for (const file of files) if (isWholeMp3(await readFile(join(rig.mediaDir, file)))) whole += 1;

  // Before dawn, an edition does not have that day's brief yet.
  const fewest = Object.keys(EDITION_ZONES).length * (LIMITS.briefDays - 1);
  return [
    { measure: 'Briefs listed', result: briefs.length, passed: briefs.length >= fewest },
    expectNone(
      'Duplicate briefs',
      repeated(briefs.map(({ country, date }) => `${country} ${date}`))
    ),
    expectNone(
      'Stories told twice in an edition',
      repeated(briefs.flatMap(({ country, storyIds }) => storyIds.map((id) => `${country} ${id}`)))
    ),
    expectAll('Briefs served whole', playable, briefs.length),
    expectAll('Audio files made of whole frames', whole, files.length),
  ];
}
