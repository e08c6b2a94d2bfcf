import { StyleSheet, View } from 'react-native';

import { CATEGORIES } from '@evenbrief/core/contract/categories';
import Hash from 'lucide-react-native/icons/hash';
import MapPin from 'lucide-react-native/icons/map-pin';

import { SPACE } from '@/theme';

import { CategoryPill } from '../CategoryPill';
import { Tag } from '../Tag';
import { Text } from '../Text';

import type { TaggedStory } from '@/services/personal/mergeStories';
import type { ReactNode } from 'react';

interface StoryLabelsProps {
  story: TaggedStory;
  time?: string;
  compact?: boolean;
  /** A tag for the story's state. */
  children?: ReactNode;
}

/** Category, state, cities and topics on the left, and a time on the right. */
export function StoryLabels({ story, time, compact, children }: StoryLabelsProps): ReactNode {
  const category = CATEGORIES.find((known) => known === story.category);
  return (
    <View style={styles.line}>
      <View style={styles.labels}>
        {category ? (
          <CategoryPill category={category} compact={compact} />
        ) : (
          <Tag label={story.category} tone="secondary" />
        )}
        {children}
        {story.tags?.map(({ kind, label }, index) => (
          <Tag
            key={index}
            label={label}
            icon={kind === 'local' ? MapPin : Hash}
            testID="story-tag"
          />
        ))}
      </View>
      {!!time && (
        <Text variant="meta" tone="secondary" style={styles.time}>
          {time}
        </Text>
      )}
    </View>
  );
}

const WRAPPING_ROW = {
  flexDirection: 'row',
  flexWrap: 'wrap',
  alignItems: 'center',
  columnGap: 6,
  rowGap: SPACE.xs,
} as const;

const styles = StyleSheet.create({
  line: { ...WRAPPING_ROW, justifyContent: 'space-between' },
  labels: { ...WRAPPING_ROW, maxWidth: '100%' },
  time: { maxWidth: '100%' },
});
