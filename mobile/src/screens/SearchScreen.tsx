import { useDeferredValue, useMemo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { LIMITS } from '@evenbrief/core/contract/limits';
import { applyMutes } from '@evenbrief/core/filtering/mutes';
import { FlashList } from '@shopify/flash-list';
import Search from 'lucide-react-native/icons/search';
import SearchX from 'lucide-react-native/icons/search-x';

import { EmptyState } from '@/components/EmptyState';
import { Screen, useScreenPadding } from '@/components/Screen';
import { SearchField } from '@/components/SearchField';
import { Text } from '@/components/Text';
import { StoryCard } from '@/components/timeline/StoryCard';
import { useMuteFilter } from '@/hooks/useMuteFilter';
import { useSavedStories } from '@/hooks/useSavedStories';
import { t } from '@/i18n';
import { SPACE } from '@/theme';
import { searchStories } from '@/utils/storyText';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ListRenderItem } from '@shopify/flash-list';
import type { ReactNode } from 'react';

const renderResult: ListRenderItem<TaggedStory> = ({ item }) => (
  <View style={styles.result}>
    <StoryCard story={item} />
  </View>
);

function NoResults({ hasQuery }: { hasQuery: boolean }): ReactNode {
  const state = hasQuery ? 'none' : 'start';
  return (
    <EmptyState
      icon={hasQuery ? SearchX : Search}
      title={t(`timeline.search.${state}Title`)}
      message={t(`timeline.search.${state}`)}
    />
  );
}

export function SearchScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const query = useDeferredValue(typed).trim();
  const { stories } = useSavedStories();
  const mutes = useMuteFilter();
  const results = useMemo(
    () => searchStories(applyMutes(stories, mutes), query),
    [stories, mutes, query]
  );

  return (
    <Screen title={t('timeline.search.title')} scroll={false} testID="search-screen">
      <View style={styles.form}>
        <SearchField
          autoFocus
          label={t('timeline.search.field')}
          maxLength={LIMITS.queryMaxLength}
          value={typed}
          onChangeText={setTyped}
          testID="search-field"
        />
        <Text variant="meta" tone="secondary" aria-live="polite" style={styles.count}>
          {results.length > 0 && t('timeline.search.found', { count: results.length })}
        </Text>
      </View>
      <FlashList
        key={query}
        data={results}
        renderItem={renderResult}
        keyExtractor={(story) => story.id}
        contentContainerStyle={useScreenPadding()}
        keyboardShouldPersistTaps="handled"
        keyboardDismissMode="on-drag"
        ListEmptyComponent={<NoResults hasQuery={query !== ''} />}
      />
    </Screen>
  );
}

const styles = StyleSheet.create({
  form: { gap: SPACE.sm, paddingTop: SPACE.sm, paddingHorizontal: SPACE.lg },
  count: { paddingHorizontal: SPACE.xs, paddingBottom: SPACE.xs },
  result: { paddingBottom: SPACE.md },
});
