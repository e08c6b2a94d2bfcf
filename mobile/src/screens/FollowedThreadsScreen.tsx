import Route from 'lucide-react-native/icons/route';

import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useSavedStories } from '@/hooks/useSavedStories';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { useFollowedThreads } from '@/stores/followedThreads';
import { formatMoment } from '@/utils/formatTime';
import { openThread } from '@/utils/threadLinks';

import type { ReactNode } from 'react';

export function FollowedThreadsScreen(): ReactNode {
  const { threads } = useFollowedThreads();
  const { stories } = useSavedStories();
  const today = useToday();

  return (
    <Screen title={t('thread.list.title')} testID="followed-threads-screen">
      {threads.length === 0 ? (
        <EmptyState
          icon={Route}
          title={t('thread.list.emptyTitle')}
          message={t('thread.list.empty')}
        />
      ) : (
        <RowGroup footer={t('thread.list.footer')}>
          {threads.map((thread) => {
            const latest = stories.find((story) => story.thread?.id === thread.id);
            const time = latest && formatMoment(latest.publishedAt, today);
            return (
              <Row
                key={thread.id}
                icon={Route}
                label={latest?.thread?.title ?? thread.title}
                detail={time ? t('thread.list.latest', { time }) : t('thread.list.quiet')}
                onPress={() => openThread(thread)}
              />
            );
          })}
        </RowGroup>
      )}
    </Screen>
  );
}
