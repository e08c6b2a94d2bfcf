import { LIMITS } from '@evenbrief/core/contract/limits';
import Hash from 'lucide-react-native/icons/hash';

import { CategoryMutes } from '@/components/mutes/CategoryMutes';
import { FeedList } from '@/components/personal/FeedList';
import { KeyPrompt } from '@/components/personal/KeyPrompt';
import { TopicForm } from '@/components/personal/TopicForm';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { useFeedStatuses } from '@/hooks/useFeedStatuses';
import { useRefreshAfterAdding } from '@/hooks/useRefreshAfterAdding';
import { t } from '@/i18n';

import type { ReactNode } from 'react';

export function TopicsScreen(): ReactNode {
  const feeds = useFeedStatuses('topic');
  useRefreshAfterAdding();

  return (
    <Screen title={t('personal.topics.title')} testID="topics">
      <KeyPrompt kind="topic" />
      <TopicForm />
      {feeds.length > 0 ? (
        <FeedList
          title={t('personal.topics.list', { used: feeds.length, limit: LIMITS.topics })}
          feeds={feeds}
        />
      ) : (
        <RowGroup>
          <Row
            icon={Hash}
            label={t('personal.topics.emptyTitle')}
            detail={t('personal.topics.empty')}
          />
        </RowGroup>
      )}
      <CategoryMutes />
    </Screen>
  );
}
