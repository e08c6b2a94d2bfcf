import { briefsSchema } from '@evenbrief/core/contract/brief';
import { LIMITS } from '@evenbrief/core/contract/limits';
import { WORLD } from '@evenbrief/core/contract/protocol';
import { addDays } from '@evenbrief/core/contract/time';

import { t } from '@/i18n';
import { useBriefList, useBriefListCheck } from '@/stores/briefs';
import { isRunning, isSameEdition, useListening, usePlayback } from '@/stores/playback';
import { usePreferences } from '@/stores/preferences';
import { showToast } from '@/stores/toast';
import { useWithdrawnStories } from '@/stores/withdrawnStories';
import { currentDay, currentTimeZone } from '@/utils/days';

import { ApiError, revalidate } from '../api';
import { isOnline } from '../network';
import { closePlayer, dock, play } from '../player';
import { queryClient } from '../queryClient';
import { downloadAudio, keepOnlyAudioOf } from './downloads';

import type { Preferences } from '@/stores/preferences';
import type { Brief } from '@evenbrief/core/contract/brief';

const NOT_FOUND = 404;

export const editionOf = ({ scope, country }: Preferences): string =>
  scope === 'global' ? WORLD : country;

/** Today and the six days before it. */
export const briefDays = (today: string): string[] =>
  Array.from({ length: LIMITS.briefDays }, (_, back) => addDays(today, -back));

const loadStores = (): Promise<unknown> =>
  Promise.all(
    [usePreferences, useBriefList, useListening, useWithdrawnStories].map((store) => store.load())
  );

function tidyAudio(): Promise<void> {
  const { brief: docked } = usePlayback.getState();
  const kept = [...useBriefList.getState().briefs, ...(docked ? [docked] : [])];
  // Files that cannot be read or deleted now are tried again at the next refresh.
  return keepOnlyAudioOf(kept.map((brief) => brief.id)).catch(() => undefined);
}

async function downloadTodaysBrief(): Promise<void> {
  const brief = useBriefList.getState().briefs.find(({ date }) => date === currentDay());
  if (brief) await downloadAudio(brief);
}

/** A brief that the server has pulled may hold a fact that is no longer true, so it stops at once. */
function followListInPlayer(edition: string): void {
  const { briefs } = useBriefList.getState();
  const { brief, status } = usePlayback.getState();
  if (!brief || briefs.some(({ id }) => id === brief.id)) return;

  const wasPulled =
    (briefs[0]?.country ?? edition) === brief.country &&
    briefDays(currentDay()).includes(brief.date);
  // Otherwise it has expired or the reader chose other coverage, and they may hear it out.
  if (!wasPulled && isRunning(status)) return;

  const replacement = briefs.find((each) => isSameEdition(each, brief));
  if (!replacement) closePlayer();
  else (isRunning(status) ? play : dock)(replacement);
  if (isRunning(status))
    showToast({ message: t(replacement ? 'player.updated' : 'player.pulled') });
}

/** The timeline can learn of a withdrawal and the connection be lost before the list is read. */
export function dropWithdrawnBriefs(): void {
  const { ids } = useWithdrawnStories.getState();
  const isSound = ({ storyIds }: Brief): boolean => !storyIds.some((id) => ids.includes(id));
  const { briefs } = useBriefList.getState();
  if (!briefs.every(isSound)) useBriefList.setState({ briefs: briefs.filter(isSound), etag: null });

  const { brief, status } = usePlayback.getState();
  if (!brief || isSound(brief)) return;
  closePlayer();
  if (isRunning(status)) showToast({ message: t('player.pulled') });
}

async function fetchList({ signal }: { signal: AbortSignal }): Promise<null> {
  await loadStores();
  const country = editionOf(usePreferences.getState());
  try {
    const answer = await revalidate(
      { path: '/briefs', schema: briefsSchema, params: { country, tz: currentTimeZone() }, signal },
      useBriefList.getState().etag
    );
    if (answer) useBriefList.setState({ ...answer.data, etag: answer.etag });
  } catch (error) {
    if (!(error instanceof ApiError) || error.status !== NOT_FOUND) {
      if (!signal.aborted) useBriefListCheck.setState('failed');
      throw error;
    }
    const briefs = useBriefList.getState().briefs.filter(({ date }) => date !== currentDay());
    useBriefList.setState({ briefs, etag: null });
  }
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
    const brief = useBriefList.getState().briefs.find((each) => isSameEdition(each, last));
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
  await keepOnlyAudioOf([]);
}
