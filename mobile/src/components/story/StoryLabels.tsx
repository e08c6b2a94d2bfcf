import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '@evenbrief/core/contract/categories';
import Activity from 'lucide-react-native/icons/activity';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';

import { t } from '@/i18n';
import { SPACE } from '@/theme';

import { CategoryPill } from '../CategoryPill';
import { Tag } from '../Tag';
import { Text } from '../Text';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

interface StoryLabelsProps {
  story: TaggedStory;
  time: string;
  compact?: boolean;
}

/** Category, state, cities and topics on the left, and a time on the right. */
export function StoryLabels({ story, time, compact }: StoryLabelsProps): ReactNode {
  const category = CATEGORIES.find((known) => known === story.category);
  return (
    <View style={styles.line}>
      <View style={styles.labels}>
        {category ? (
          <CategoryPill category={category} compact={compact} />
        ) : (
          <Tag label={story.category} tone="secondary" />
        )}
        {story.developing && <Tag label={t('story.developing')} tone="warning" icon={Activity} />}
        {story.tags?.map(({ kind, label }, index) => (
          <Tag
            key={index}
            label={label}
            icon={kind === 'local' ? MapPin : Hash}
            testID="story-tag"
          />
        ))}
      </View>
      <Text variant="meta" tone="secondary" style={styles.time}>
        {time}
      </Text>
    </View>
  );
}

const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  gap: SPACE.sm,
} as const;

const styles = StyleSheet.create({
  line: { ...WRAPPING_ROW, justifyContent: 'space-between' },
  labels: { ...WRAPPING_ROW, maxWidth: '100%' },
  time: { maxWidth: '100%' },
});
