import { foldText } from '@evenbrief/core/filtering/phrases';

import { publisherRenames } from './schema/publishers.ts';

import type { Database } from './database.ts';

export interface PublisherNames {
  /** What a publisher is called now, given any name that it has had, in any letter case. */
  current(name: string): string;
  former(name: string): string[];
}

export async function loadPublisherNames(db: Database): Promise<PublisherNames> {
  const renames = await db.select().from(publisherRenames).orderBy(publisherRenames.formerName);
  const byFormerName = new Map(renames.map(({ formerName, name }) => [foldText(formerName), name]));
  const byName = Map.groupBy(renames, ({ name }) => name);
  return {
    current: (name) => byFormerName.get(foldText(name)) ?? name,
    former: (name) => byName.get(name)?.map(({ formerName }) => formerName) ?? [],
  };
}
