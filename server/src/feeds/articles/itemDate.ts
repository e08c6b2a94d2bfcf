import { DAY_MS } from '@evenbrief/core/contract/time';

import { readDate } from '../reading/dates.ts';

/** An address is often made when a piece is drafted, some days before it is published. */
const MUCH_OLDER_MS = 7 * DAY_MS;

// Only folders count. A date in the last part of an address may be what the piece is about, and a
// bare number may be an id.
const YEAR = String.raw`/(?<year>(?:19|20)\d\d)`;
const DATED_FOLDERS = [
  String.raw`${YEAR}/(?<month>\d\d?|[a-z]{3,9})/(?<day>\d\d?)/.`,
  String.raw`${YEAR}-(?<month>\d\d)-(?<day>\d\d)/.`,
  String.raw`${YEAR}/(?<month>\d\d)(?<day>\d\d)/.`,
  String.raw`${YEAR}/(?<month>\d\d)/.`,
].map((pattern) => new RegExp(pattern, 'i'));

/** The day that an address names. If it names only a month, the last day of that. */
function addressDate(url: string, claimed: Date): Date | null {
  const { pathname } = new URL(url);
  const parts = DATED_FOLDERS.values()
    .map((pattern) => pattern.exec(pathname)?.groups)
    .find(Boolean);
  if (!parts) return null;
  const { year, month, day } = parts;
  if (!day)
    return readDate(`${year}-${month}-01`) && new Date(Date.UTC(Number(year), Number(month), 0));
  // A few sites put the day before the month, which shows when that reading fits the feed's date.
  const swapped = readDate(`${year}-${day}-${month}`);
  if (swapped && Math.abs(claimed.getTime() - swapped.getTime()) <= DAY_MS * 2) return swapped;
  return readDate(Number(month) ? `${year}-${month}-${day}` : `${day} ${month} ${year}`);
}

/**
 * When an item was published, or null if nothing says. A site that is rebuilt can put today's date
 * on its whole archive, so a much older date in the item's address overrules the feed's.
 */
export function itemDate(
  { url, publishedAt }: { url: string; publishedAt: Date | null },
  now: Date
): Date | null {
  const claimed = publishedAt && publishedAt < now ? publishedAt : now;
  const inAddress = addressDate(url, claimed);
  return inAddress && claimed.getTime() - inAddress.getTime() > MUCH_OLDER_MS
    ? inAddress
    : publishedAt;
}
