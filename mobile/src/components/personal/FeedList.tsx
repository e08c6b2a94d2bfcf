import CircleAlert from 'lucide-react-native/icons/circle-alert';

import { t } from '@/i18n';
import { refreshFeeds } from '@/services/personal/feeds/refresh';

import { Notice } from '../Notice';
import { RowGroup } from '../RowGroup';
import { FeedRow } from './FeedRow';

import type { Action } from '../Button';
import type { FeedWithStatus } from '@/hooks/useFeedStatuses';
import type { ReactNode } from 'react';

export function failureAmong(
  feeds: FeedWithStatus[]
): { title: string; message: string; action: Action } | undefined {
  const failed = feeds.map(({ status }) => status).find((status) => status.state === 'failed');
  return (
    failed && {
      title: t('personal.feed.failedTitle'),
      message: failed.reason,
      action: { label: t('common.retry'), onPress: () => void refreshFeeds('retry') },
    }
  );
}

/** The reader's cities or topics, each with the state of its feed. */
export function FeedList({ title, feeds }: { title: string; feeds: FeedWithStatus[] }): ReactNode {
  const failure = failureAmong(feeds);
  return (
    <>
      {failure && <Notice icon={CircleAlert} tone="danger" testID="feed-failure" {...failure} />}
      <RowGroup title={title} footer={t('personal.feed.pace')}>
        {[...feeds].reverse().map((entry) => (
          <FeedRow key={entry.feed.id} {...entry} />
        ))}
      </RowGroup>
    </>
  );
}
