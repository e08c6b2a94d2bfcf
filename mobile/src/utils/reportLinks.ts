import { router } from 'expo-router';

import { shortHash } from './shortHash';

import type { Story } from '@evenbrief/core/contract/story';

/** The server has never seen the stories that the phone writes for a city or topic. */
export const isReportable = ({ scope }: Story): boolean =>
  scope === 'global' || scope === 'national';

/** A fact is named by its words, since an update can move it while the form is open. */
export function openReport(story: Story, fact?: string): void {
  router.navigate({
    pathname: '/report',
    params: { story: story.id, ...(fact && { fact: shortHash(fact) }) },
  });
}
