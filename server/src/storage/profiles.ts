import { hash } from 'node:crypto';

import { DAY_MS } from '@evenbrief/core/contract/time';
import { eq, lt, sql } from 'drizzle-orm';

import { loadPublisherNames } from './publisherNames.ts';
import { profiles } from './schema/profiles.ts';

import type { Database } from './database.ts';
import type { MuteRule, Profile } from '@evenbrief/core/contract/profile';

const IDLE_DAYS = 180;

/** The identifier is 122 random bits, so a plain hash cannot be guessed back. */
export function hashDeviceId(deviceId: string): string {
  return hash('sha256', deviceId.toLowerCase(), 'base64url');
}

/** A phone that has not yet heard of a rename still sends the old name. */
async function withCurrentNames(db: Database, mutes: MuteRule[]): Promise<MuteRule[]> {
  if (!mutes.some(({ kind }) => kind === 'publisher')) return mutes;
  const names = await loadPublisherNames(db);
  return mutes.map((mute) =>
    mute.kind === 'publisher' ? { ...mute, value: names.current(mute.value) } : mute
  );
}

export async function renameMutedPublishers(db: Database): Promise<void> {
  const names = await loadPublisherNames(db);
  const { rows } = await db.execute<{ name: string }>(sql`
    select distinct mute ->> 'value' as name from ${profiles}, jsonb_array_elements(mutes) as mute
    where mute ->> 'kind' = 'publisher'`);
  for (const { name } of rows.filter((row) => names.current(row.name) !== row.name)) {
    const [old, current] = [name, names.current(name)].map(
      (value) => sql`${JSON.stringify({ kind: 'publisher', value })}::jsonb`
    );
    const mutes = sql`(
      select jsonb_agg(case when mute = ${old} then ${current} else mute end)
      from jsonb_array_elements(mutes) as mute)`;
    await db
      .update(profiles)
      .set({ mutes })
      .where(sql`mutes @> jsonb_build_array(${old})`);
  }
}

export async function saveProfile(
  db: Database,
  deviceHash: string,
  profile: Profile,
  now: Date
): Promise<void> {
  const fields = { ...profile, mutes: await withCurrentNames(db, profile.mutes) };
  // A slow clock must not make a reader look long gone.
  const lastSeenAt = sql`greatest(${profiles.lastSeenAt}, excluded.last_seen_at)`;
  await db
    .insert(profiles)
    .values({ ...fields, deviceHash, createdAt: now, lastSeenAt: now })
    .onConflictDoUpdate({ target: profiles.deviceHash, set: { ...fields, lastSeenAt } });
}

export async function deleteProfile(db: Database, deviceHash: string): Promise<void> {
  await db.delete(profiles).where(eq(profiles.deviceHash, deviceHash));
}

export async function deleteIdleProfiles(db: Database, now: Date): Promise<void> {
  await db
    .delete(profiles)
    .where(lt(profiles.lastSeenAt, new Date(now.getTime() - IDLE_DAYS * DAY_MS)));
}
