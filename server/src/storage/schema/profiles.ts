import { sql } from 'drizzle-orm';
import { boolean, index, jsonb, pgTable, text } from 'drizzle-orm/pg-core';

import { instant } from '../columns.ts';

import type { MuteRule, Profile, ReaderScope } from '@evenbrief/core/contract/profile';

export const profiles = pgTable(
  'profiles',
  {
    /** Every other row about a device refers to this one, so that one delete removes them all. */
    deviceHash: text().primaryKey(),
    scope: text().$type<ReaderScope>().notNull(),
    country: text().notNull(),
    theme: text().$type<Profile['theme']>().notNull(),
    alertsOn: boolean().notNull(),
    pushToken: text(),
    bannerDismissed: boolean().notNull(),
    mutes: jsonb().$type<MuteRule[]>().notNull(),
    /** Equal for equal mutes and null for none, so a read rarely has to load the list. */
    mutesKey: text().generatedAlwaysAs(sql`md5(nullif(mutes, '[]')::text)`),
    topics: jsonb().$type<string[]>().notNull(),
    createdAt: instant().notNull(),
    lastSeenAt: instant().notNull(),
  },
  (table) => [index().on(table.lastSeenAt)]
);
