import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { router, useLocalSearchParams } from 'expo-router';
import CircleAlert from 'lucide-react-native/icons/circle-alert';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';
import Newspaper from 'lucide-react-native/icons/newspaper';

import { Card } from '@/components/Card';
import { EmptyState } from '@/components/EmptyState';
import { IconDisc } from '@/components/IconDisc';
import { Notice } from '@/components/Notice';
import { failureAmong } from '@/components/personal/FeedList';
import { FeedStatusLine } from '@/components/personal/FeedStatusLine';
import { KeyPrompt } from '@/components/personal/KeyPrompt';
import { OtherHeadlineList } from '@/components/personal/OtherHeadlineList';
import { RowGroup } from '@/components/RowGroup';
import { Screen } from '@/components/Screen';
import { Text } from '@/components/Text';
import { CompactStoryRow } from '@/components/timeline/CompactStoryRow';
import { useFeedStatuses } from '@/hooks/useFeedStatuses';
import { useOtherHeadlines } from '@/hooks/useOtherHeadlines';
import { t } from '@/i18n';
import { whereIs } from '@/services/personal/feeds/feed';
import { refreshFeeds } from '@/services/personal/feeds/refresh';
import { useFollows } from '@/stores/follows';
import { useIsLoaded } from '@/stores/savedStore';
import { SPACE } from '@/theme';
import { goBack } from '@/utils/goBack';

import type { FeedWithStatus } from '@/hooks/useFeedStatuses';
import type { ReactNode } from 'react';

function FeedSummary({ feed: { city }, status }: FeedWithStatus): ReactNode {
  return (
    <Card testID="feed-summary" style={styles.summary}>
      <View style={styles.head}>
        <IconDisc size={40} icon={city ? MapPin : Hash} />
        <View style={styles.words}>
          <Text variant="label">{city ? whereIs(city) : t('personal.page.topic')}</Text>
          <FeedStatusLine status={status} />
        </View>
      </View>
      {city && !city.hasLocalFeed && (
        <Text variant="note" tone="secondary">
          {t('personal.page.noPublisher', { name: city.name })}
        </Text>
      )}
    </Card>
  );
}

function FeedPage(entry: FeedWithStatus): ReactNode {
  const { feed, stories, mutedStories } = entry;
  const others = useOtherHeadlines(entry);
  const failure = failureAmong([entry]);
  const muted = mutedStories.length + others.mutedCount;
  const isEmpty = stories.length === 0 && others.headlines.length === 0;
  useEffect(() => void refreshFeeds('opening'), []);

  return (
    <>
      <FeedSummary {...entry} />
      <KeyPrompt kind={feed.kind} />
      {failure && <Notice icon={CircleAlert} tone="danger" {...failure} />}
      {stories.length > 0 && (
        <RowGroup title={t('personal.page.stories')}>
          {stories.map((story) => (
            <CompactStoryRow key={story.id} story={story} namesCategory />
          ))}
        </RowGroup>
      )}
      <OtherHeadlineList {...others} />
      {muted > 0 && (
        <Notice
          icon={EyeOff}
          message={
            isEmpty ? t('personal.page.allMuted') : t('personal.page.someMuted', { count: muted })
          }
          action={{ label: t('personal.page.seeMutes'), onPress: () => router.navigate('/mutes') }}
        />
      )}
      {isEmpty && muted === 0 && others.state === 'loaded' && (
        <EmptyState
          icon={Newspaper}
          title={t('personal.page.quietTitle')}
          message={t('personal.page.quiet')}
        />
      )}
    </>
  );
}

/** One city's or topic's page. */
export function FeedScreen(): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const entry = useFeedStatuses().find(({ feed }) => feed.id === id);
  const isLoaded = useIsLoaded(useFollows);
  return (
    <Screen title={entry && (entry.feed.city?.name ?? entry.feed.label)} testID="feed">
      {entry && <FeedPage {...entry} />}
      {!entry && isLoaded && (
        <EmptyState
          icon={MapPin}
          title={t('personal.page.goneTitle')}
          message={t('personal.page.gone')}
          action={{ label: t('common.back'), onPress: goBack }}
        />
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  summary: { gap: SPACE.md },
  head: { flexDirection: 'row', alignItems: 'center', gap: SPACE.md },
  words: { flex: 1 },
});
