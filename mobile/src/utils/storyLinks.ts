import { router } from 'expo-router';

import { t } from '@/i18n';
import { isOnline } from '@/services/network';
import { getServices } from '@/services/services';
import { showToast } from '@/stores/toast';

import { factsBesideHeadline } from './storyText';

import type { Source, Story } from '@evenbrief/core/contract/story';
import type { Href } from 'expo-router';

export const storyRoute = (id: string): Href => ({ pathname: '/story/[id]', params: { id } });

export function openStory(id: string): void {
  router.navigate(storyRoute(id));
}

/** Says whether the in-app browser opened. */
export async function openArticle({ url }: Source): Promise<boolean> {
  if (!isOnline()) return false;
  return getServices()
    .system.openPage(url)
    .then(
      () => true,
      () => false
    );
}

/** Opens the original article, or else a page that says why it cannot. */
export async function openSource(story: Story, source: Source): Promise<void> {
  if (await openArticle(source)) return;
  router.navigate({
    pathname: '/source',
    params: { story: story.id, index: story.sources.indexOf(source) },
  });
}

/** Shares the facts as text, with a link for each source that it takes to support them all. */
export function shareStory(story: Story): void {
  const cited = new Set<string>();
  for (const passages of story.evidence) {
    if (passages[0] && !passages.some(({ url }) => cited.has(url))) cited.add(passages[0].url);
  }
  const sources = story.sources.filter(({ url }) => cited.has(url));
  const paragraphs = [
    [story.headline],
    factsBesideHeadline(story).map((fact) => `• ${fact}`),
    sources.map(({ publisher, url }) => `${publisher}: ${url}`),
    [t('story.share.credit')],
  ];
  getServices()
    .system.shareText(
      paragraphs
        .map((lines) => lines.join('\n'))
        .filter(Boolean)
        .join('\n\n')
    )
    .catch(() => showToast({ message: t('story.share.failed'), tone: 'danger' }));
}
