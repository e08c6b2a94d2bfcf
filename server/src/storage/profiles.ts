import { hash } from 'node:crypto';

import { DAY_MS } from '@evenbrief/core/contract/time';
import { eq, lt } from 'drizzle-orm';

import { profiles } from './schema/profiles.ts';

import type { Database } from './database.ts';
import type { Profile } from '@evenbrief/core/contract/profile';

const IDLE_DAYS = 180;

/** The identifier is 122 random bits, so a plain hash cannot be guessed back. */
export function hashDeviceId(deviceId: string): string {
  return hash('sha256', deviceId.toLowerCase(), 'base64url');
}

export async function saveProfile(
  db: Database,
  deviceHash: string,
  profile: Profile,
  now: Date
): Promise<void> {
  const fields = { ...profile, lastSeenAt: now };
  await db
    .insert(profiles)
    .values({ ...fields, deviceHash, createdAt: now })
    .onConflictDoUpdate({ target: profiles.deviceHash, set: fields });
}

export async function deleteProfile(db: Database, deviceHash: string): Promise<void> {
  await db.delete(profiles).where(eq(profiles.deviceHash, deviceHash));
}

export async function deleteIdleProfiles(db: Database, now: Date): Promise<void> {
  await db
    .delete(profiles)
    .where(lt(profiles.lastSeenAt, new Date(now.getTime() - IDLE_DAYS * DAY_MS)));
}
