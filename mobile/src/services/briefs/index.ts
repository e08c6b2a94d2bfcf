import { briefsSchema } from '@evenbrief/core/contract/brief';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { addDays } from '@evenbrief/core/contract/time';

import { t } from '@/i18n';
import { useBriefList, useBriefListCheck } from '@/stores/briefs';
import { isRunning, isSameSlot, useListening, usePlayback } from '@/stores/playback';
import { usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';
import { useWithdrawnStories } from '@/stores/withdrawnStories';
import { currentDay, currentTimeZone } from '@/utils/days';

import { ApiError, revalidate } from '../api';
import { isOnline } from '../network';
import { closePlayer, dock, play } from '../player';
import { queryClient } from '../queryClient';
import { briefsWithAudio, downloadAudio, keepOnlyAudio } from './downloads';

import type { Preferences } from '@/stores/preferences';
import type { Brief, BriefList, Edition } from '@evenbrief/core/contract/brief';

const NOT_FOUND = 404;

export const wantedCountry = ({ scope, country }: Preferences): string =>
  scope === 'global' ? WORLD : country;

/** Today and the six days before it. */
export const briefDays = (today: string): string[] =>
  Array.from({ length: LIMITS.briefDays }, (_, back) => addDays(today, -back));

const loadStores = (): Promise<unknown> =>
  Promise.all(
    [usePreferences, useBriefList, useListening, useWithdrawnStories].map((store) => store.load())
  );

function knownBriefs(): Brief[] {
  const { briefs, others } = useBriefList.getState();
  return [...briefs, ...others];
}

async function tidyAudio(): Promise<void> {
  // An unread list says nothing about which files are wanted.
  if (useBriefList.isUnread() && knownBriefs().length === 0) return;
  const isWanted = (id: string): boolean =>
    [...knownBriefs(), usePlayback.getState().brief].some((brief) => brief?.id === id);
  // Files that cannot be read or deleted now are tried again at the next refresh.
  await keepOnlyAudio(isWanted).catch(() => undefined);
}

/** Whether a list of this edition would have the brief, unless the server has pulled it. */
const belongsIn = (listed: Edition, { country, morning, date }: Brief): boolean =>
  country === listed.country &&
  (!morning || !listed.morning || morning === listed.morning) &&
  briefDays(currentDay()).includes(date);

/** Takes in a new list. Saved briefs that it says nothing about stay for the rest of their week. */
async function adoptList(
  list: BriefList,
  etag: string | null,
  asked: string,
  signal: AbortSignal
): Promise<void> {
  const withAudio = await briefsWithAudio().catch(() => knownBriefs().map(({ id }) => id));
  if (signal.aborted) return;
  const listed = list.edition ?? list.briefs[0] ?? { country: asked };
  const oldest = addDays(currentDay(), 1 - LIMITS.briefDays);
  const others = knownBriefs().filter(
    (brief) =>
      withAudio.includes(brief.id) &&
      brief.date >= oldest &&
      !belongsIn(listed, brief) &&
      !list.briefs.some(({ id }) => id === brief.id)
  );
  useBriefList.setState({ briefs: list.briefs, edition: list.edition, etag, others });
}

async function downloadTodaysBrief(): Promise<void> {
  const brief = useBriefList.getState().briefs.find(({ date }) => date === currentDay());
  if (brief) await downloadAudio(brief);
}

/** A brief that the server has pulled may hold a fact that is no longer true, so it stops at once. */
function followListInPlayer(asked: string): void {
  const { briefs, edition = briefs[0] ?? { country: asked } } = useBriefList.getState();
  const { brief, status } = usePlayback.getState();
  if (!brief) return;
  // The list's copy may have a newer link to a thread.
  const listed = briefs.find(({ id }) => id === brief.id);
  if (listed) return usePlayback.setState({ brief: listed });

  const wasPulled = belongsIn(edition, brief);
  // Otherwise it has expired or the reader chose other coverage, and they may hear it out.
  if (!wasPulled && (isRunning(status) || knownBriefs().some(({ id }) => id === brief.id))) return;

  const replacement = briefs.find((each) => isSameSlot(each, brief));
  if (!replacement) closePlayer();
  else (isRunning(status) ? play : dock)(replacement);
  if (isRunning(status))
    showToast({ message: t(replacement ? 'player.updated' : 'player.pulled') });
}

/** The timeline can learn of a withdrawal and the connection be lost before the list is read. */
export function dropWithdrawnBriefs(): void {
  const { ids } = useWithdrawnStories.getState();
  const isSound = ({ storyIds }: Brief): boolean => !storyIds.some((id) => ids.includes(id));
  if (!knownBriefs().every(isSound)) {
    useBriefList.setState(({ briefs, others }) => ({
      briefs: briefs.filter(isSound),
      others: others.filter(isSound),
      etag: null,
    }));
  }

  const { brief, status } = usePlayback.getState();
  if (!brief || isSound(brief)) return;
  closePlayer();
  if (isRunning(status)) showToast({ message: t('player.pulled') });
}

async function fetchList({ signal }: { signal: AbortSignal }): Promise<null> {
  await loadStores();
  const country = wantedCountry(usePreferences.getState());
  try {
    const answer = await revalidate(
      { path: '/briefs', schema: briefsSchema, params: { country, tz: currentTimeZone() }, signal },
      useBriefList.getState().etag
    );
    if (answer) await adoptList(answer.data, answer.etag, country, signal);
  } catch (error) {
    if (signal.aborted) throw error;
    const isNotFound = error instanceof ApiError && error.status === NOT_FOUND;
    useBriefListCheck.setState(isNotFound ? 'notFound' : 'failed');
    // A 404 does not say that any brief was pulled, so all that is saved or playing stays.
    if (isNotFound) return null;
    throw error;
  }
  if (signal.aborted) return null;
  useBriefListCheck.setState('answered');
  followListInPlayer(country);
  await tidyAudio();
  void downloadTodaysBrief();
  return null;
}

/** Decides when the list is asked for. The list itself is in `useBriefList`, which is saved. */
export const briefsQuery = { queryKey: ['briefs'], queryFn: fetchList };

/** Brings back the saved briefs, and the player bar if the app was closed with one in it. */
export async function restoreBriefs(): Promise<void> {
  await loadStores();
  dropWithdrawnBriefs();
  const {
    bookmarks: [last],
    isDocked,
  } = useListening.getState();
  if (last && isDocked && briefDays(currentDay()).includes(last.date)) {
    const brief = knownBriefs().find((each) => isSameSlot(each, last));
    if (brief && !usePlayback.getState().brief) dock(brief);
  }
  await tidyAudio();
}

/** Asks for the list again, in place of any request under way. Never rejects. */
export async function refreshBriefs(): Promise<void> {
  await queryClient.cancelQueries(briefsQuery);
  await queryClient.invalidateQueries(briefsQuery);
}

/** Resolves once today's brief is on the phone, or cannot be had. Needs no screen. */
export async function prefetchTodaysBrief(): Promise<void> {
  if (!isOnline()) return;
  await queryClient.prefetchQuery(briefsQuery);
  if (useBriefListCheck.getState() === 'answered') await downloadTodaysBrief();
}

export async function resetBriefs(): Promise<void> {
  closePlayer();
  useBriefListCheck.setState('pending');
  await keepOnlyAudio(() => false);
}
