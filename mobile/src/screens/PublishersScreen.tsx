import { useState } from 'react';

import CloudOff from 'lucide-react-native/icons/cloud-off';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { GroupedList } from '@/components/GroupedList';
import { MuteRow } from '@/components/mutes/MuteRow';
import { RowGroup, RowInset } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Skeleton, SkeletonBar } from '@/components/Skeleton';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { usePublishers } from '@/hooks/usePublishers';
import { t } from '@/i18n';
import { usePreferences } from '@/stores/preferences';
import { groupPublishers } from '@/utils/groupPublishers';

import type { ReactElement, ReactNode } from 'react';

const NAME_WIDTHS = ['55%', '70%', '40%', '65%', '50%', '60%'] as const;

function whyEmpty({ data, isFetching, refetch }: ReturnType<typeof usePublishers>): ReactElement {
  if (data) {
    return (
      <EmptyState
        icon={SearchX}
        title={t('mutes.publishers.noMatch')}
        message={t('mutes.publishers.noMatchHint')}
      />
    );
  }
  if (isFetching) {
    return (
      <Skeleton label={t('mutes.publishers.loading')}>
        <RowGroup>
          {NAME_WIDTHS.map((width) => (
            <RowInset key={width}>
              <SkeletonBar width={width} height={24} />
            </RowInset>
          ))}
        </RowGroup>
      </Skeleton>
    );
  }
  return (
    <EmptyState
      icon={CloudOff}
      title={t('mutes.publishers.failed')}
      message={t('mutes.publishers.failedHint')}
      action={{ label: t('common.retry'), onPress: refetch }}
    />
  );
}

/** Every publisher that the server reads, each of which can be muted here. */
export function PublishersScreen(): ReactNode {
  const [query, setQuery] = useState('');
  const catalog = usePublishers();
  const home = usePreferences((preferences) => preferences.country);
  const filter = useMuteFilter();
  return (
    <Screen title={t('mutes.publishers.title')} scroll={false} testID="publishers-screen">
      <GroupedList
        search={
          <SearchField label={t('mutes.publishers.search')} value={query} onChangeText={setQuery} />
        }
        groups={groupPublishers(query, catalog.data?.publishers ?? [], home)}
        renderRow={(name) => (
          <MuteRow rule={{ kind: 'publisher', value: name }} muted={filter.mutesPublisher(name)} />
        )}
        empty={whyEmpty(catalog)}
      />
    </Screen>
  );
}
