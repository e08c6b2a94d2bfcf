import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { FlashList } from '@shopify/flash-list';
import { router } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { JoinedRow } from '@/components/JoinedRow';
import { Screen, useScreenPadding } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { CompactStoryRow } from '@/components/timeline/CompactStoryRow';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { useSavedStories } from '@/hooks/useSavedStories';
import { useToday } from '@/hooks/useToday';
import { t } from '@/i18n';
import { SPACE } from '@/theme';
import { dayOf } from '@/utils/days';
import { formatDate } from '@/utils/formatTime';
import { searchStories } from '@/utils/searchStories';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

const EMPTY_ICONS = { start: Search, unsaved: SearchX, none: SearchX, muted: EyeOff };

function whyEmpty(saved: TaggedStory[], query: string): keyof typeof EMPTY_ICONS {
  if (query === '') return 'start';
  if (saved.length === 0) return 'unsaved';
  return searchStories(saved, query).length > 0 ? 'muted' : 'none';
}

function NoResults({ saved, query }: { saved: TaggedStory[]; query: string }): ReactNode {
  const reason = whyEmpty(saved, query);
  const review = { label: t('search.reviewMutes'), onPress: () => router.navigate('/mutes') };
  return (
    <EmptyState
      icon={EMPTY_ICONS[reason]}
      title={t(`search.${reason}.title`)}
      message={t(`search.${reason}.message`)}
      action={reason === 'muted' ? review : undefined}
    />
  );
}

/** How far back the search goes. The stories come newest first. */
function describeReach(saved: TaggedStory[], today: string): string | undefined {
  const oldest = saved.at(-1);
  if (!oldest) return undefined;
  const day = dayOf(oldest.publishedAt);
  return day >= today ? t('search.reachToday') : t('search.reach', { date: formatDate(day) });
}

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const { stories, isLoaded } = useSavedStories();
  const mutes = useMuteFilter();
  const unmuted = useMemo(() => applyMutes(stories, mutes), [stories, mutes]);
  const results = useMemo(() => searchStories(unmuted, query), [unmuted, query]);
  const summary = [
    results.length > 0 && t('search.found', { count: results.length }),
    describeReach(stories, useToday()),
  ];

  return (
    <Screen title={t('search.title')} scroll={false} testID="search-screen">
      <View style={styles.form}>
        <SearchField
          autoFocus
          label={t('search.field')}
          maxLength={LIMITS.queryMaxLength}
          value={typed}
          onChangeText={setTyped}
          testID="search-field"
        />
        <Text
          variant="meta"
          tone="secondary"
          aria-live="polite"
          testID="search-summary"
          style={styles.summary}
        >
          {summary.filter(Boolean).join(' · ')}
        </Text>
      </View>
      <FlashList
        key={query}
        data={results}
        renderItem={({ item, index }) => (
          <JoinedRow isFirst={index === 0} isLast={index === results.length - 1}>
            <CompactStoryRow story={item} showsThread />
          </JoinedRow>
        )}
        keyExtractor={(story) => story.id}
        contentContainerStyle={useScreenPadding()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={isLoaded ? <NoResults saved={stories} query={query} /> : null}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg },
  summary: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
});
