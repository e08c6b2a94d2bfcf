import { applyMutes } from '@evenbrief/core/filtering/mutes';

import { useMuteFilter } from '@/hooks/useMuteFilter';
import { useSavedStories } from '@/hooks/useSavedStories';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { useWithdrawnStories } from '@/stores/withdrawnStories';
import { formatMoment } from '@/utils/formatTime';
import { openStory } from '@/utils/storyLinks';

import { Row } from '../Row';
import { RowGroup } from '../RowGroup';

import type { Story } from '@evenbrief/core/contract/story';
import type { ReactNode } from 'react';

const MOST_EARLIER = 4;

/** The saved stories that led to this one, newest first, and the id at which that trail ends. */
function traceBack(story: Story, saved: Story[]): { earlier: Story[]; olderId: string | null } {
  const earlier: Story[] = [];
  let olderId = story.follows;
  while (earlier.length < MOST_EARLIER) {
    const found = saved.find(({ id }) => id === olderId);
    if (!found) break;
    earlier.push(found);
    olderId = found.follows;
  }
  return { earlier, olderId };
}

/** Links to the other stories about the same event. */
export function Developments({ story }: { story: Story }): ReactNode {
  const { stories } = useSavedStories();
  const mutes = useMuteFilter();
  const today = useToday();
  const withdrawnIds = useWithdrawnStories(({ ids }) => ids);

  const trail = traceBack(story, stories);
  const earlier = applyMutes(trail.earlier, mutes);
  const olderId = trail.olderId && !withdrawnIds.includes(trail.olderId) ? trail.olderId : null;
  const later = applyMutes(
    stories.filter(({ follows }) => follows === story.id),
    mutes
  );

  const linkTo = ({ id, headline, publishedAt }: Story): ReactNode => (
    <Row
      key={id}
      label={headline}
      detail={formatMoment(publishedAt, today)}
      onPress={() => openStory(id)}
    />
  );
  return (
    <>
      {later.length > 0 && (
        <RowGroup title={t('story.developments.later')} testID="later-developments">
          {later.map(linkTo)}
        </RowGroup>
      )}
      {(earlier.length > 0 || olderId !== null) && (
        <RowGroup title={t('story.developments.earlier')} testID="earlier-developments">
          {earlier.map(linkTo)}
          {olderId !== null && (
            <Row label={t('story.developments.older')} onPress={() => openStory(olderId)} />
          )}
        </RowGroup>
      )}
    </>
  );
}
